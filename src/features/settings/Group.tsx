import { Children, Fragment, type ReactNode } from 'react';
import { Card, Divider, SectionLabel } from '@/ui';

interface Props {
  title: string;
  /** The rows are one set of radio buttons. */
  choice?: boolean;
  children: ReactNode;
}

export function Group({ title, choice, children }: Props): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card {...(choice && { role: 'radiogroup', 'aria-label': title })}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
