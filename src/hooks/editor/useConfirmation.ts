import {useState} from 'react';
import type {ConfirmSheetProps} from '../../components/ConfirmSheet';

type Question = Pick<ConfirmSheetProps, 'title' | 'message' | 'confirmLabel'>;

/** Lets an async task await an answer. Render `confirmation` as a `ConfirmSheet`. */
export function useConfirmation() {
  const [confirmation, setConfirmation] = useState<ConfirmSheetProps | null>(
    null,
  );

  function requestConfirmation(question: Question): Promise<boolean> {
    return new Promise(resolve =>
      setConfirmation({
        ...question,
        onConfirm: () => resolve(true),
        onClose() {
          setConfirmation(null);
          resolve(false);
        },
      }),
    );
  }

  return {confirmation, requestConfirmation};
}
