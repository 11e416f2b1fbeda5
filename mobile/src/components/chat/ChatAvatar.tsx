import type { ChatHeading } from '../../lib/chat';
import { Avatar } from '../ui';

interface ChatAvatarProps {
  heading: ChatHeading;
  size: number;
}

export function ChatAvatar({ heading, size }: ChatAvatarProps): React.JSX.Element {
  return <Avatar name={heading.name} shape={heading.isCompany ? 'square' : 'circle'} size={size} />;
}
