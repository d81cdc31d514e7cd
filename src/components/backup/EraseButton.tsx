import type { ReactNode } from 'react';

import { Button } from '../common/Button';

export interface EraseButtonProps {
  isErasing: boolean;
  onErase: () => void;
}

export function EraseButton({ isErasing, onErase }: EraseButtonProps): ReactNode {
  return (
    <Button label="Erase everything" variant="danger" icon="trash-outline" isLoading={isErasing} onPress={onErase} />
  );
}
