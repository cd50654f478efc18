import { floating } from '@/theme/elevation';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface RoundButtonProps extends TapProps {
  icon: IconName;
  active?: boolean;
  /** Floats above the map. */
  raised?: boolean;
}

export function RoundButton({ icon, active, raised, className = '', ...props }: RoundButtonProps) {
  const ground = active ? 'bg-accent-tint' : raised ? 'bg-raised' : 'bg-muted';
  return (
    <Tap
      className={`h-11 w-11 items-center justify-center rounded-full ${ground} ${className}`}
      style={raised && floating}
      {...props}
    >
      <Icon name={icon} size={21} color={active ? 'accent' : 'body'} />
    </Tap>
  );
}
