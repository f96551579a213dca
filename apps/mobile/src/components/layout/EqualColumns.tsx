import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Flex';

/** Gives its children equal widths, and stacks them when one would be below `minWidth`. */
export function EqualColumns({
  minWidth = 110,
  children,
}: PropsWithChildren<{ minWidth?: number }>) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row gap="sm" align="flex-start" wrap>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ flexGrow: 1, flexBasis: minWidth * fontScale }}>{child}</View>,
      )}
    </Row>
  );
}
