import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenBackButton } from '@/hooks/useBackButton';
import { spacing, themed, useTextScale } from '@/styles/theme';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { TownPicture } from '../components/TownPicture';

// Room under the field for its error and its button.
const ABOVE_KEYBOARD = 130;

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  const [email, setEmail] = useState('');
  const [isCodeSent, setCodeSent] = useState(false);
  useScreenBackButton(() => setCodeSent(false), isCodeSent);

  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD * textScale}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.screen}
    >
      <TownPicture />
      <View style={[styles.form, { paddingBottom: bottom + spacing.xl }]}>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setCodeSent(false)} />
        ) : (
          <EmailForm
            email={email}
            onSent={(address) => {
              setEmail(address);
              setCodeSent(true);
            }}
          />
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themed((colors) => ({
  screen: { flexGrow: 1, backgroundColor: colors.ground },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.lg, padding: spacing.xl },
}));
