import { clsx } from 'clsx';

import type { EntryStep, NotebookEntry } from './buildNotebookEntry';

const ROW_CLASS_NAME =
  'grid grid-cols-[2.25rem_1fr_1fr] gap-x-4 gap-y-2 px-4 sm:px-6 md:grid-cols-[2.25rem_minmax(0,1fr)_10rem_10rem] print:grid-cols-[1.75rem_minmax(0,1fr)_5.5rem_7.5rem] print:px-0';

function StepRecord({ step: { stepNumber, text, timing, notes } }: { step: EntryStep }) {
  return (
    <tr
      className={clsx(
        ROW_CLASS_NAME,
        'print:border-ink/20 break-inside-avoid border-t border-border py-4 print:py-2.5',
      )}
    >
      <th scope="row" className="print:text-ink text-left font-semibold tabular-nums text-accent">
        {stepNumber}
      </th>
      <td className="col-span-2 whitespace-pre-wrap md:col-span-1 md:pr-6 print:col-span-1 print:pr-0">
        <p dir="auto">{text}</p>
        {notes.map((note, index) => (
          <div
            key={index}
            className="print:border-ink mt-2.5 rounded-xl bg-surfaceRaised px-3.5 py-2.5 print:rounded-none print:border-l-2 print:bg-transparent print:py-0"
          >
            <p className="text-captionStrong print:text-ink text-warning">Note · {note.time}</p>
            <p dir="auto">{note.text}</p>
          </div>
        ))}
      </td>
      <td
        className={clsx(
          'col-start-2 md:col-start-3 print:col-start-3',
          !timing && 'print:text-ink/70 text-textMuted',
        )}
      >
        {timing?.startTime ?? 'Not reached'}
      </td>
      <td className="text-right">
        <p className="font-semibold">{timing?.duration}</p>
        {timing?.remarks.map((remark) => (
          <p key={remark} className="text-caption print:text-ink/70 text-textMuted">
            {remark}
          </p>
        ))}
      </td>
    </tr>
  );
}

export function EntryArticle({ entry: { title, subtitle, facts, steps, footer } }: { entry: NotebookEntry }) {
  return (
    <article className="pb-8 print:pb-0 print:text-[0.875rem]">
      <header className="bg-feature rounded-2xl p-4 sm:p-6 print:bg-none print:p-0">
        <p className="text-caption">{subtitle}</p>
        <h2 className="text-value mt-1">{title}</h2>
        <dl className="mt-5 grid grid-cols-[repeat(auto-fit,minmax(min(8.75rem,100%),1fr))] gap-3 md:flex md:gap-x-12 print:flex print:gap-x-8">
          {facts.map(({ label, value }) => (
            <div key={label}>
              <dt className="text-caption">{label}</dt>
              <dd className="text-heading print:text-label">{value}</dd>
            </div>
          ))}
        </dl>
      </header>
      <div className="card mt-2 print:mt-4 print:border-0 print:bg-transparent">
        <table className="w-full">
          <thead>
            <tr
              className={clsx(
                ROW_CLASS_NAME,
                '*:section-label print:*:text-ink py-3 text-left *:!px-0 max-md:hidden print:grid',
              )}
            >
              <th className="col-span-2" colSpan={2}>
                Step
              </th>
              <th>Started</th>
              <th className="text-right">Took</th>
            </tr>
          </thead>
          <tbody className="max-md:first:*:border-t-0 print:first:*:border-t">
            {steps.map((step) => (
              <StepRecord key={step.stepNumber} step={step} />
            ))}
          </tbody>
        </table>
      </div>
      <footer className="text-caption print:text-ink/70 mt-3 px-1 text-textMuted print:px-0">{footer}</footer>
    </article>
  );
}
