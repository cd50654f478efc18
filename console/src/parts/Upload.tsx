import { runRefresh, uploadImport, type ImportSummary } from '@apt/contract/api/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call, reasonOf, refreshAll } from '../api';
import { Field, Form } from './forms';
import { ImportTally } from './ImportTally';
import { Failure, Notice } from './Notice';

interface Outcome {
  name: string;
  summary?: ImportSummary;
  refusal?: string;
}

async function send(file: File, asOf: string): Promise<Outcome> {
  const { name } = file;
  const body = { data: file, headers: { 'Content-Type': 'application/octet-stream' } };
  try {
    return { name, summary: await call(uploadImport, { query: { name, asOf, refresh: false } }, body) };
  } catch (error) {
    return { name, refusal: reasonOf(error as Error) };
  }
}

export function Upload() {
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const [step, setStep] = useState('');
  const upload = useMutation({
    async mutationFn(fields: FormData) {
      setOutcomes([]);
      for (const file of fields.getAll('files') as File[]) {
        setStep(`Importing ${file.name}…`);
        const outcome = await send(file, String(fields.get('asOf')));
        setOutcomes((earlier) => [...earlier, outcome]);
      }
      setStep('Bringing figures up to date…');
      await call(runRefresh, {});
    },
    onSettled: refreshAll,
  });

  return (
    <section className="panel stack">
      <Form onSend={upload.mutate}>
        <Field label="Files" name="files" type="file" multiple required />
        <Field label="Downloaded on (optional)" name="asOf" type="date" />
        <button type="submit" disabled={upload.isPending}>
          Upload
        </button>
      </Form>
      {outcomes.map(({ name, summary, refusal }, index) => (
        <Notice key={index} tone={!summary ? 'bad' : summary.rejected > 0 ? 'attention' : 'good'}>
          <strong>{name}</strong>: {summary ? <ImportTally summary={summary} /> : refusal}
        </Notice>
      ))}
      {upload.isPending && <Notice tone="neutral">{step}</Notice>}
      <Failure error={upload.error} />
    </section>
  );
}
