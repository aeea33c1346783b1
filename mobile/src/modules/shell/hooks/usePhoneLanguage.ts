import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { adoptPhoneLanguage, followPhoneLanguage } from '../language';

/** Keeps the app in the phone's language, and draws its caller again when that changes. */
export function usePhoneLanguage(hasStarted: boolean): void {
  const services = useServices();
  useTranslation();
  useEffect(() => {
    if (hasStarted) return followPhoneLanguage(services);
    // The stores may not be read yet, but the first screen must open in the right language.
    return adoptPhoneLanguage(services.device);
  }, [services, hasStarted]);
}
