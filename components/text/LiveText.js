import {Children, isValidElement, useEffect, useRef} from 'react';
import {Text} from 'react-native';
import {announceOnIos} from '../announceOnIos';

function getPlainText(children) {
  return Children.toArray(children)
    .map((child) =>
      isValidElement(child) ? getPlainText(child.props.children) : child,
    )
    .join('');
}

/** Renders a `Text` that a screen reader speaks when it changes and, with the role `alert`, when it mounts. */
export function LiveText(textProps) {
  const text = getPlainText(textProps.children);
  const announcedTextRef = useRef(textProps.role === 'alert' ? '' : text);

  useEffect(() => {
    if (text !== announcedTextRef.current) {
      announcedTextRef.current = text;
      announceOnIos(text);
    }
  }, [text]);

  // Unlike View, Text does not convert aria-live for Android.
  return <Text accessibilityLiveRegion="polite" {...textProps} />;
}
