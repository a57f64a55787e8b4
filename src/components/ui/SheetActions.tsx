import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useStrings } from '@/hooks/useStrings';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface SheetActionsProps {
  onCancel(): void;
  onConfirm(): void;
  cancelLabel?: string;
  confirmLabel?: string;
  isLoading?: boolean;
  /** Applies to the confirm button. */
  disabled?: boolean;
}

/** The Cancel and Save row. */
export function SheetActions({
  onCancel,
  onConfirm,
  cancelLabel,
  confirmLabel,
  isLoading,
  disabled,
}: SheetActionsProps): ReactNode {
  const strings = useStrings(commonStrings);

  return (
    <ButtonRow>
      <Button variant="secondary" label={cancelLabel ?? strings.cancel} onPress={onCancel} />
      <Button
        label={confirmLabel ?? strings.save}
        isLoading={isLoading}
        disabled={disabled}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}
