import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { priceTextSchema } from '../../domain/fieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { SHORT_SCREEN_HEIGHT } from '../../styles/metrics';
import { SummaryBox } from '../common/SummaryBox';

interface TotalSummaryProps {
  quantity: number;
  /** The quantity with its unit, shown while the price is unknown. */
  amount: string;
  priceText: string;
  caption?: string;
}

/** The live total of a form. On a short screen it yields its space to the keyboard. */
export function TotalSummary({
  quantity,
  amount,
  priceText,
  caption,
}: TotalSummaryProps): ReactNode {
  const { formatPrice } = useFormatters();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible && height < SHORT_SCREEN_HEIGHT) return null;

  const priceCents = priceTextSchema.safeParse(priceText).data ?? null;
  if (priceCents === null) return <SummaryBox title={amount} caption={caption} figure="—" />;
  return (
    <SummaryBox
      title={`${quantity} × ${formatPrice(priceCents)}`}
      caption={caption}
      figure={formatPrice(quantity * priceCents)}
    />
  );
}
