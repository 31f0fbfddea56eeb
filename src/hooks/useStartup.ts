import {useEffect, useState} from 'react';
import {
  createServices,
  type ServiceOptions,
  type Services,
} from '../services/createServices';

/** Loads the stored state and builds the services. Storage can fail, hence `retry`. */
export function useStartup({device, apiUrl, push}: ServiceOptions) {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    const startup = createServices({device, apiUrl, push}).then(
      createdServices => {
        setServices(createdServices);
        return createdServices;
      },
      () => setHasFailed(true),
    );
    // Android remounts the app in the same runtime when it recreates the
    // activity. The old queue's retries would overwrite the new one's storage.
    return () => void startup.then(started => started?.writeQueue.stop());
  }, [device, apiUrl, push, hasFailed]);

  return {services, hasFailed, retry: () => setHasFailed(false)};
}
