import { isStaff } from '@muster/domain/accounts/roles';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Field } from '@/components/ui/Field';
import { HouseIcon, IdentificationBadgeIcon } from '@/components/ui/icons';
import { SelectField } from '@/components/ui/SelectField';
import { BoundTextField } from '@/components/ui/TextField';
import { t } from '@/configs/translations';
import { useDepartmentName } from '@/hooks/useDepartments';
import { useMe } from '@/hooks/useMe';
import { useServices } from '@/hooks/useServices';
import { useWelcomeForm } from '../hooks/useWelcomeForm';

export function WelcomeScreen(): ReactElement {
  const { account } = useServices();
  const me = useMe();
  const nameOf = useDepartmentName();
  const { form, cities, submit } = useWelcomeForm();
  const { control, setValue, formState } = form;
  const { isResident, orgId } = useWatch({ control });

  return (
    <Screen
      title={t('auth.welcome')}
      kind="start"
      footer={
        <Button grow label={t('common.continue')} busy={formState.isSubmitting} onPress={submit} />
      }
    >
      <BoundTextField
        control={control}
        name="displayName"
        label={t('auth.yourName')}
        hint={isResident ? undefined : t('auth.nameHint')}
        placeholder={isResident ? undefined : t('auth.nameExample')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {isStaff(me) ? (
        <Banner
          tone="action"
          icon={IdentificationBadgeIcon}
          message={t('auth.memberOf', {
            role: t(`roles.${me.role}`),
            department: nameOf(me.departmentId),
          })}
        />
      ) : (
        <Field label={t('auth.whoAreYou')}>
          <ChoiceCard
            icon={IdentificationBadgeIcon}
            title={t('auth.staff')}
            detail={t('auth.staffDetail')}
            checked={!isResident}
            onPress={() => setValue('isResident', false)}
          />
          <ChoiceCard
            icon={HouseIcon}
            title={t('auth.resident')}
            detail={t('auth.residentDetail')}
            checked={!!isResident}
            onPress={() => setValue('isResident', true)}
          />
        </Field>
      )}
      {!isStaff(me) && !isResident && (
        <BoundTextField
          control={control}
          name="joinCode"
          label={t('auth.joinCode')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      )}
      {isResident && cities.length > 1 && (
        <SelectField
          label={t('auth.city')}
          options={cities.map(({ id, name }) => ({ value: id, label: name }))}
          value={orgId}
          error={formState.errors.orgId?.message}
          onChange={(id) => setValue('orgId', id, { shouldValidate: true })}
        />
      )}
      <Button variant="plain" label={t('auth.otherAccount')} onPress={() => account.signOut()} />
    </Screen>
  );
}
