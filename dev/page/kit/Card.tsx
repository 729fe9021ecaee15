import type { ReactElement, ReactNode } from 'react';

export const Card = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <section className="card" aria-label={title}>
    <h3>{title}</h3>
    {children}
  </section>
);
