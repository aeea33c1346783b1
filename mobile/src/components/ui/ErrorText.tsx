import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { translateSentence } from '@/configs/translations/sentences';
import { Text } from './Text';

/** What is wrong with an entry. It is announced, as iOS has no live regions. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const sentence = translateSentence(message);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(sentence);
  }, [sentence]);

  return (
    <Text variant="detail" color="danger" role="alert">
      {sentence}
    </Text>
  );
}
