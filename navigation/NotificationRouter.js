import {useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';

/**
 * Opens the deep link of a tapped notification, including the one that started
 * the app. Render it after the navigator, whose effects must run first.
 */
export function NotificationRouter() {
  const {push} = useServices();
  const linkTo = useLinkTo();
  useEffect(() => push.onPress(({path}) => linkTo(`/${path}`)), [push, linkTo]);
  return null;
}
