import { View, type ViewProps } from 'react-native';

interface GraphicProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Read by screen readers instead of `children`. */
  label: string;
}

/** Icons or shapes that carry a meaning. Without `accessible`, a phone drops the view and its label. */
export function Graphic({ label, ...viewProps }: GraphicProps): React.JSX.Element {
  return <View {...viewProps} accessible role="img" aria-label={label} />;
}
