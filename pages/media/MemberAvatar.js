import {Avatar} from '../../components/media/Avatar';
import {useMediaUrl} from '../../data/media/mediaHooks';

/** Renders an `Avatar` with the photo at `storagePath`, or the initial until it loads. */
export function MemberAvatar({storagePath, ...avatarProps}) {
  const {url} = useMediaUrl(storagePath);
  return <Avatar photoUrl={url} {...avatarProps} />;
}
