import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';

/** Renders nothing for empty text. */
export function NoteCard({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Card tone="cream">
      <StyledText variant="label" color="warning">
        {label}
      </StyledText>
      <StyledText selectable>{text}</StyledText>
    </Card>
  );
}
