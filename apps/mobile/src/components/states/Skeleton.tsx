import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { radius, spacing, usePalette } from '@/design-system';

import { Card, RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

const TITLE_WIDTHS = ['80%', '62%', '90%', '70%'] as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  borderRadius = radius.lg,
}: SkeletonBlockProps) {
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().border }} />;
}

/** Wraps skeleton blocks, so that screen readers announce one "Loading". */
export function Skeleton({
  testID = 'skeleton',
  children,
}: PropsWithChildren<{ testID?: string }>) {
  const { t } = useTranslation();

  return (
    <Column testID={testID} accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

function SkeletonRow({ index }: { index: number }) {
  return (
    <Row style={{ paddingVertical: spacing.md }}>
      <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
      <Column gap="sm" fill>
        <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
        <SkeletonBlock width="45%" />
      </Column>
      <SkeletonBlock width={56} />
    </Row>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} index={index} />
      ))}
    </RowGroup>
  );
}

export function ListSkeleton({ rowCount = 5, testID }: { rowCount?: number; testID?: string }) {
  return (
    <Skeleton testID={testID}>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow index={0} />
        <SkeletonBlock height={60} borderRadius={radius.md} />
      </Card>
      <SkeletonBlock width={96} height={16} />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
