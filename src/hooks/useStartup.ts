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
    if (!hasFailed) {
      createServices({device, apiUrl, push}).then(setServices, () =>
        setHasFailed(true),
      );
    }
  }, [device, apiUrl, push, hasFailed]);

  return {services, hasFailed, retry: () => setHasFailed(false)};
}
