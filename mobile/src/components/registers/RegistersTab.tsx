import { REGISTER_FIELDS, type Register, type RegisterField } from '@apt/contract/api/registers';
import { koreanDate } from '@apt/contract/dates';
import { View } from 'react-native';
import { FactRow, Panel, QueryView, Section, StateMessage, WideButton } from '@/components/ui';
import { useCommonText } from '@/i18n/common';
import { useFormat, type Format } from '@/i18n/format';
import { useRegisterText } from '@/i18n/registers';
import { itemsOf } from '@/lib/api/queries';
import { useRegisters } from '@/lib/api/registers';

const FIELDS = Object.keys(REGISTER_FIELDS) as RegisterField[];

function valueText(field: RegisterField, value: string, format: Format): string {
  switch (REGISTER_FIELDS[field]) {
    case 'count':
      return format.count(Number(value));
    case 'area':
      return format.area(Number(value));
    case 'percent':
      return `${value}%`;
    case 'date':
      // Old registers may give only a year or a month.
      return /^\d{4}-\d\d-\d\d$/.test(value) ? format.date(value) : value;
    case 'text':
      return value;
  }
}

function RegisterSection({ register: { kind, parcelId, fields, fetchedAt, dated } }: { register: Register }) {
  const t = useRegisterText();
  const format = useFormat();
  const date = format.date(koreanDate(new Date(fetchedAt)));
  return (
    <Section title={t(kind)} hint={t(dated ? 'asOf' : 'importedOn', { date })}>
      <Panel className="py-2">
        {FIELDS.map((field) => {
          const value = fields[field];
          return value ? (
            <FactRow key={field} label={t(field)} value={valueText(field, value, format)} />
          ) : null;
        })}
        <FactRow label={t('parcelId')} value={parcelId} />
      </Panel>
    </Section>
  );
}

export function RegistersTab({ propertyId }: { propertyId: string }) {
  const t = useRegisterText();
  const common = useCommonText();
  const query = useRegisters(propertyId);
  const registers = itemsOf(query.data);
  return (
    <QueryView query={query}>
      {({ pages }) =>
        registers.length === 0 ? (
          <StateMessage icon="document-text-outline" message={t(pages[0]?.masked ? 'masked' : 'none')} />
        ) : (
          <View className="gap-5">
            {registers.map((register) => (
              <RegisterSection key={register.id} register={register} />
            ))}
            {query.hasNextPage && (
              <WideButton
                look="quiet"
                label={common('showMore')}
                busy={query.isFetching}
                onPress={query.fetchNextPage}
              />
            )}
          </View>
        )
      }
    </QueryView>
  );
}
