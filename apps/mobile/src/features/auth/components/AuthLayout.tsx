import { makeStyles } from '@rneui/themed';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/display/Text';
import { Column } from '@/components/layout/Flex';
import { spacing } from '@/design-system';

/** Keeps the button below the focused field above the keyboard. */
const BUTTON_CLEARANCE = 120;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  message: ReactNode;
  /** Sits at the bottom of a tall screen, and scrolls with the content on a short one. */
  footer?: ReactNode;
}

export function AuthLayout({ title, message, footer, children }: AuthLayoutProps) {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Image source={require('../../../../assets/logo.png')} style={styles.logo} />
        <Column>
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
        </Column>
        <Column gap="lg">{children}</Column>
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl, paddingTop: 56 },
  logo: { width: 64, height: 64 },
  footer: { marginTop: 'auto' },
}));
