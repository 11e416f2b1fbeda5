import { useMediaSource } from '../../hooks/useMediaSource';
import { Avatar } from '../ui';

interface CompanyLogoProps {
  company: { name: string | undefined; logo_key?: string };
  size?: number;
}

/** The company's logo, or its monogram. */
export function CompanyLogo({ company, size }: CompanyLogoProps): React.JSX.Element {
  const source = useMediaSource({ mediaKey: company.logo_key, variant: 'square' });
  return <Avatar name={company.name} shape="square" size={size} source={source} />;
}

interface SeekerAvatarProps {
  name: string | undefined;
  photoKey: string | undefined;
  size?: number;
}

/** The seeker's CV photo, or their monogram. */
export function SeekerAvatar({ name, photoKey, size }: SeekerAvatarProps): React.JSX.Element {
  const source = useMediaSource({ mediaKey: photoKey, variant: 'square', isPrivate: true });
  return <Avatar name={name} size={size} source={source} />;
}
