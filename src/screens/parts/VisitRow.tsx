import RowButton from "@/src/components/buttons/RowButton";
import Card from "@/src/components/cards/Card";
import { formatDate } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { appointments } from "@/src/shared/state/appointments";
import { useRecord } from "@/src/shared/state/collection";

interface VisitRowProps {
  id: string;
  onOpen: (id: string) => void;
}

export default function VisitRow({ id, onOpen }: VisitRowProps) {
  const { t, locale } = useWords();
  const visit = useRecord(appointments, id);
  if (!visit) return null;
  return (
    <Card look="row">
      <RowButton
        label={t(`visits.types.${visit.type}`)}
        details={[formatDate(new Date(visit.date), "moment", locale), visit.place]}
        onPress={() => onOpen(id)}
        testID="appointment"
      />
    </Card>
  );
}
