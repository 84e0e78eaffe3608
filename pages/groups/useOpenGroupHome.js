import {useLinkTo} from '@react-navigation/native';

/** Returns a function that closes the pages above the tabs and opens the home of `groupId` in the Groups tab. */
export function useOpenGroupHome() {
  const linkTo = useLinkTo();
  return (groupId) => linkTo(`/groups/${groupId}`);
}
