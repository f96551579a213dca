import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { QrCode } from '@/components/display/QrCode';
import { Text } from '@/components/display/Text';
import { Column } from '@/components/layout/Flex';
import { Sheet } from '@/components/overlays/Sheet';
import { StateMessage } from '@/components/states/StateMessage';
import { radius, spacing } from '@/design-system';
import type { Payer } from '@/features/payments/paymentEntity';
import { formatBedName, formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { formatPaise } from '@/utils/money';

import { buildUpiLink } from '../upiLink';

const QR_SIZE = 240;

interface UpiQrSheetProps {
  property: PropertyResponse;
  payer: Payer;
  amountPaise: number;
  onAddUpiId(): void;
  onClose(): void;
}

export function UpiQrSheet({ property, payer, amountPaise, onAddUpiId, onClose }: UpiQrSheetProps) {
  const { t } = useTranslation();
  const { upiId, name: payeeName, permissions } = property;
  const subtitle = formatTenantAndBed(payer);

  if (!upiId) {
    return (
      <Sheet title={t('upi.title')} subtitle={subtitle} onClose={onClose}>
        <StateMessage
          isCompact
          icon="qr-code-outline"
          title={t('upi.missingTitle')}
          message={t('upi.missingMessage', { property: payeeName })}
          action={
            permissions.includes('edit_property')
              ? { label: t('upi.addUpiId'), onPress: onAddUpiId }
              : undefined
          }
        />
      </Sheet>
    );
  }

  const amount = formatPaise(amountPaise);
  const note = `${formatBedName(payer)} ${payer.tenantName}`;
  return (
    <Sheet
      title={t('upi.title')}
      subtitle={subtitle}
      footer={<Button label={t('common.continue')} onPress={onClose} />}
      onClose={onClose}
    >
      <Column gap="xs" align="center">
        <View
          accessible
          role="img"
          aria-label={t('upi.qrLabel', { amount, upiId })}
          style={styles.qr}
        >
          <QrCode value={buildUpiLink({ upiId, payeeName, amountPaise, note })} size={QR_SIZE} />
        </View>
        <Text variant="display">{amount}</Text>
        <Text color="secondaryText" align="center">
          {payeeName}
        </Text>
        <Text variant="bodyStrong" align="center" selectable>
          {upiId}
        </Text>
      </Column>
      <Banner tone="info" icon="information-circle-outline" message={t('upi.recordAfterwards')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qr: { marginBottom: spacing.xs, borderRadius: radius.lg, overflow: 'hidden' },
});
