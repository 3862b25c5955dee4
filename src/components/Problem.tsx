import Txt from "@/src/components/Txt";
import { useAnnouncement } from "@/src/components/useAnnouncement";

interface ProblemProps {
  children: string;
  testID?: string;
}

/** What is wrong with the input beside it. */
export default function Problem({ children, testID }: ProblemProps) {
  useAnnouncement(children);
  return (
    <Txt variant="small" bold tone="danger" role="alert" testID={testID}>
      {children}
    </Txt>
  );
}
