import { Ghost, GhostBlock } from '@/components/ui';

export function ChartGhost() {
  return (
    <Ghost>
      <GhostBlock className="h-10 w-3/5" />
      <GhostBlock className="h-[216px]" />
      <GhostBlock className="h-16" />
      <GhostBlock className="h-9" />
      <GhostBlock className="h-10 w-4/5" />
    </Ghost>
  );
}
