import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface Disclosure {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** Returns a function that gives each row its props, with at most one row open. */
export function useDisclosureGroup(): (rowId: string) => Disclosure {
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  return (rowId) => ({
    isOpen: openRowId === rowId,
    onOpenChange: (isOpen) => {
      Keyboard.dismiss();
      setOpenRowId(isOpen ? rowId : null);
    },
  });
}
