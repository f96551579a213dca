import { Component, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { goBack } from '@/utils/navigation';

import { LinkButton } from '../controls/LinkButton';
import { Column } from '../layout/Flex';
import { ScrollContent } from '../layout/ScrollContent';
import { StateMessage } from './StateMessage';

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function leaveScreen() {
    goBack();
    onRetry();
  }

  return (
    <Column fill style={{ paddingTop: insets.top, backgroundColor: palette.background }}>
      <ScrollContent>
        <StateMessage
          icon="warning-outline"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('common.goBack'), icon: 'arrow-back', onPress: leaveScreen }}
        />
        <LinkButton label={t('common.tryAgain')} variant="bodyStrong" onPress={onRetry} />
      </ScrollContent>
    </Column>
  );
}

class ErrorBoundary extends Component<PropsWithChildren<{ onError(error: unknown): void }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (this.state.hasError) {
      return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary onError={useServices().crashReports.reportError}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`. A render error replaces one screen, so going back still works. */
export function renderWithErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
