import { Fragment } from 'react';

import { HEIGHT, RADIUS } from '../../theme';
import { Skeleton, SummarySkeleton } from '../ui';

const FIELD_COUNT = 5;

export function FormSkeleton(): React.JSX.Element {
  return (
    <>
      <SummarySkeleton imageSize={76} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Fragment key={index}>
          <Skeleton width="30%" />
          <Skeleton height={HEIGHT.control} radius={RADIUS.input} />
        </Fragment>
      ))}
    </>
  );
}
