import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver and TalkBack read `text` when it appears or changes. Only a browser does that for `role="alert"`.
 *
 * @param {string | false | undefined} text
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
