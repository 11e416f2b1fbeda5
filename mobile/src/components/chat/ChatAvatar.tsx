import type { ChatHeading } from '../../lib/chat';
import { CompanyLogo, SeekerAvatar } from '../media/Avatars';

interface ChatAvatarProps {
  heading: ChatHeading;
  size: number;
}

export function ChatAvatar({ heading, size }: ChatAvatarProps): React.JSX.Element {
  const { name, imageKey } = heading;
  if (heading.isCompany) {
    return <CompanyLogo company={{ name, logo_key: imageKey }} size={size} />;
  }
  return <SeekerAvatar name={name} photoKey={imageKey} size={size} />;
}
