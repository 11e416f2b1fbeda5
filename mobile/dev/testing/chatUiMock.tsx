import type * as ChatUi from '@flyerhq/react-native-chat-ui';

import { MAX_TIMER_DELAY_MS } from './flashListMock';

const chatUi = jest.requireActual<typeof ChatUi>('@flyerhq/react-native-chat-ui');

export const { defaultTheme } = chatUi;

/** The real Chat, except that its list's batching timer never updates state outside `act`. */
export function Chat(props: ChatUi.ChatProps): React.JSX.Element {
  const flatListProps = { ...props.flatListProps, updateCellsBatchingPeriod: MAX_TIMER_DELAY_MS };
  return <chatUi.Chat {...props} flatListProps={flatListProps} />;
}
