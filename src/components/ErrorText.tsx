import {AppText} from './AppText';

export function ErrorText({message}: {message: string | undefined}) {
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
