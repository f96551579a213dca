/** Optional selections for task and ticket forms. An empty string means none. */
import type { WorkOptionsResponse } from '@roostdesk/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import type { FieldProps } from '@/components/forms/useField';

import { useWorkOptionsQuery } from '../hooks/workOptionQueries';

interface WorkFieldProps<TInput extends FieldValues> extends Omit<FieldProps<TInput>, 'label'> {
  propertyId: string;
}

interface WorkSelectFieldProps<TInput extends FieldValues> extends WorkFieldProps<TInput> {
  label: string;
  emptyLabel: string;
  getOptions(workOptions: WorkOptionsResponse): { value: string; label: string }[];
}

function WorkSelectField<TInput extends FieldValues>(props: WorkSelectFieldProps<TInput>) {
  const { propertyId, emptyLabel, getOptions, hint, ...fieldProps } = props;
  const { t } = useTranslation();
  const { data, isError, isPaused } = useWorkOptionsQuery(propertyId);

  return (
    <SelectField
      {...fieldProps}
      options={[{ value: '', label: emptyLabel }, ...(data ? getOptions(data) : [])]}
      // It shows for an id that is not among the options.
      placeholder={data ? emptyLabel : t('work.notLoaded')}
      hint={!data && (isError || isPaused) ? t('work.optionsLoadFailed') : hint}
    />
  );
}

export function RoomField<TInput extends FieldValues>(props: WorkFieldProps<TInput>) {
  const { t } = useTranslation();

  return (
    <WorkSelectField
      {...props}
      label={t('work.room')}
      emptyLabel={t('work.none')}
      getOptions={({ rooms }) =>
        rooms.map(({ id, number }) => ({ value: id, label: t('rooms.roomName', { number }) }))
      }
    />
  );
}

export function AssetField<TInput extends FieldValues>(props: WorkFieldProps<TInput>) {
  const { t } = useTranslation();

  return (
    <WorkSelectField
      {...props}
      label={t('work.asset')}
      emptyLabel={t('work.none')}
      getOptions={({ assets }) => assets.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

export function AssigneeField<TInput extends FieldValues>(props: WorkFieldProps<TInput>) {
  const { t } = useTranslation();

  return (
    <WorkSelectField
      {...props}
      label={t('work.assignTo')}
      emptyLabel={t('work.unassigned')}
      getOptions={({ assignees }) => assignees.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
