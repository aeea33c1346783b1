import { zodResolver } from '@hookform/resolvers/zod';
import { isStaff } from '@muster/domain/accounts/roles';
import { nameSchema } from '@muster/domain/input/fields';
import { type Organization } from '@muster/domain/organizations/organization';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { t } from '@/configs/translations';
import { useMe } from '@/hooks/useMe';
import { useCities } from '@/hooks/useOrganization';
import { useServices } from '@/hooks/useServices';
import { describeFailure } from '@/services/failure';

const welcomeSchema = z.object({
  displayName: nameSchema,
  isResident: z.boolean(),
  joinCode: z.string().trim(),
  orgId: z.string().optional(),
});
type Welcome = z.infer<typeof welcomeSchema>;

interface WelcomeForm {
  form: UseFormReturn<Welcome>;
  cities: Organization[];
  submit: () => Promise<void>;
}

export function useWelcomeForm(): WelcomeForm {
  const { api, sync } = useServices();
  const me = useMe();
  const cities = useCities();
  const form = useForm<Welcome>({
    resolver: zodResolver(welcomeSchema),
    defaultValues: { displayName: '', isResident: false, joinCode: '' },
  });

  const submit = form.handleSubmit(async ({ displayName, isResident, joinCode, orgId }) => {
    const isJoining = !isResident && !isStaff(me);
    if (isJoining && !joinCode)
      return form.setError('joinCode', { message: t('auth.joinCodeMissing') });
    if (isResident && cities.length > 1 && !orgId)
      return form.setError('orgId', { message: t('auth.cityMissing') });

    try {
      if (isJoining) await api.post('/me/join', { joinCode });
      await api.patch('/me', { displayName, orgId: isResident ? orgId : undefined });
      await sync.catchUp();
    } catch (error) {
      form.setError(isJoining ? 'joinCode' : 'displayName', { message: describeFailure(error) });
    }
  });

  return { form, cities, submit };
}
