import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { followPhoneLanguage } from '../language';

/** Keeps the app in the phone's language, and draws its caller again when that changes. */
export function usePhoneLanguage(): void {
  const services = useServices();
  useTranslation();
  useEffect(() => followPhoneLanguage(services), [services]);
}
