import { useState } from 'react';

/** The open state of a sheet or dialog. */
export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
