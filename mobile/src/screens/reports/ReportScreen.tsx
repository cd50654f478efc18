import { MAX_NOTE_LENGTH, REPORT_PROBLEMS } from '@apt/contract/api/reports';
import { DEAL_KINDS, dealKind } from '@apt/contract/vocabulary';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import {
  FormInput,
  GhostRows,
  Notice,
  Page,
  Panel,
  PillChoice,
  QueryView,
  Text,
  Toggle,
  WideButton,
} from '@/components/ui';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useCommonText } from '@/i18n/common';
import { useFormat } from '@/i18n/format';
import { refusalText, useReportText } from '@/i18n/report';
import { useProperty } from '@/lib/api/properties';
import { useSubmitReport } from '@/lib/api/reports';
import { useUser } from '@/store/session';
import { reportForm } from './reportForm';

type Subject = { propertyId: string } & Partial<
  Record<'transactionId' | 'kind' | 'dealDate' | 'areaM2' | 'price', string>
>;

function ReportEditor({ userId, subject }: { userId: string; subject: Subject }) {
  const t = useReportText();
  const common = useCommonText();
  const format = useFormat();
  const { propertyId, transactionId, dealDate = '', areaM2 = '', price } = subject;
  const property = useProperty(propertyId);
  const submission = useSubmitReport();
  const { control, handleSubmit, discardDraft } = useDraftForm(
    `report ${userId} ${propertyId} ${transactionId}`,
    zodResolver(reportForm),
    {
      problem: 'wrong',
      kind: dealKind.catch('sale').parse(subject.kind),
      dealDate,
      areaM2,
      claimedPrice: '',
      note: '',
    },
  );
  const typed = useWatch({ control });
  const claimed = reportForm.shape.claimedPrice.safeParse(typed.claimedPrice).data;

  const submit = handleSubmit((fields) => {
    const report = {
      ...fields,
      propertyId,
      transactionId: fields.problem === 'wrong' ? transactionId : undefined,
    };
    submission.mutate(
      { userId, propertyName: property.data?.name ?? t('title'), report },
      {
        onSuccess({ outcome }) {
          if (outcome === 'refused') return;
          discardDraft();
          router.replace('/reports');
        },
      },
    );
  });

  const footer = (
    <View className="gap-3">
      {submission.data?.outcome === 'refused' && (
        <Notice tone="red" message={refusalText(submission.data.code)} />
      )}
      <WideButton label={t('submit')} busy={submission.isPending} onPress={submit} />
    </View>
  );
  return (
    <Page title={t('title')} footer={footer}>
      <QueryView query={property} ghost={<GhostRows count={1} />}>
        {({ name, address }) => (
          <Panel>
            <Text weight="strong">{name}</Text>
            <Text variant="label" color="secondary">
              {address}
            </Text>
            {Number(price) > 0 && (
              <Text variant="label">{t('shownPrice', { price: format.money(Number(price)) })}</Text>
            )}
          </Panel>
        )}
      </QueryView>
      <View className="gap-2">
        <Controller
          control={control}
          name="problem"
          render={({ field }) => (
            <Toggle
              label={t('problem')}
              options={REPORT_PROBLEMS.map((value) => ({ value, label: t(value) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <PillChoice
              wrap
              label={t('kind')}
              options={DEAL_KINDS.map((value) => ({ value, label: common(value) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <FormInput
        control={control}
        name="dealDate"
        label={t('dealDate')}
        placeholder="YYYYMMDD"
        invalidText={t('dealDateInvalid')}
        inputMode="numeric"
      />
      <FormInput
        control={control}
        name="areaM2"
        label={t('area')}
        invalidText={t('areaInvalid')}
        inputMode="decimal"
      />
      <FormInput
        control={control}
        name="claimedPrice"
        label={t(typed.kind === 'sale' ? 'price' : 'deposit')}
        hint={claimed ? format.money(claimed) : t('priceExample')}
        invalidText={t('priceInvalid')}
        inputMode="numeric"
      />
      <FormInput
        control={control}
        name="note"
        label={t('note')}
        hint={`${typed.note?.length ?? 0} / ${MAX_NOTE_LENGTH}`}
        invalidText={t('noteInvalid', { max: MAX_NOTE_LENGTH })}
        multiline
      />
    </Page>
  );
}

export function ReportScreen() {
  const t = useReportText();
  const subject = useLocalSearchParams<Subject>();
  const user = useUser();
  if (!subject.propertyId) return <Redirect href="/reports" />;
  if (user) return <ReportEditor userId={user.id} subject={subject} />;
  return (
    <Page title={t('title')}>
      <SignedInOnly reason={t('signInFirst')} />
    </Page>
  );
}
