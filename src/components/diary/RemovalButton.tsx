import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ConfirmSheet} from '../ConfirmSheet';

interface RemovalButtonProps {
  removal: 'deleteText' | 'removeEntry' | 'removeVisit';
  onConfirm: () => Promise<void>;
}

/** A destructive diary action that asks for confirmation first. */
export function RemovalButton({removal, onConfirm}: RemovalButtonProps) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t(`diary.${removal}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`diary.${removal}.title`)}
          message={t(`diary.${removal}.message`)}
          confirmLabel={t(`diary.${removal}.confirm`)}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
