import CapsuleButton from "@/src/components/buttons/CapsuleButton";
import CheckButton from "@/src/components/buttons/CheckButton";
import ConfirmButton from "@/src/components/buttons/ConfirmButton";
import DeleteButton from "@/src/components/buttons/DeleteButton";
import Card from "@/src/components/cards/Card";
import Page from "@/src/components/Page";
import Row from "@/src/components/Row";
import Txt from "@/src/components/Txt";
import NewItemField from "@/src/screens/parts/NewItemField";
import NoteField from "@/src/screens/parts/NoteField";
import { leave, type ScreenProps } from "@/src/screens/routes";
import { QUESTIONS } from "@/src/shared/content/questions";
import { singleLine } from "@/src/shared/domain/typedText";
import { formatDate } from "@/src/shared/i18n/format";
import { useWords } from "@/src/shared/i18n/useWords";
import { appointments, deleteAppointment, setListed, setToldNotes } from "@/src/shared/state/appointments";
import { useRecord } from "@/src/shared/state/collection";
import { StyleSheet } from "react-native";

export default function VisitScreen({ navigation, route }: ScreenProps<"Visit">) {
  const { t, locale } = useWords();
  const { id } = route.params;
  const visit = useRecord(appointments, id);
  if (!visit) return null;

  // A question asked under an earlier type stays in sight.
  const asked = visit.askedQuestionIds;
  const questions = QUESTIONS.filter((question) => question.type === visit.type || asked.includes(question.id));

  return (
    <Page>
      <Card eyebrow={t(`visits.types.${visit.type}`)} heading={formatDate(new Date(visit.date), "moment", locale)}>
        {visit.place !== "" && <Txt>{visit.place}</Txt>}
        <CapsuleButton
          kind="outlined"
          label={t("common.edit")}
          onPress={() => navigation.navigate("VisitForm", { id })}
          testID="appointment-edit"
        />
      </Card>
      <Card heading={t("visits.suggested")}>
        <Txt variant="small" tone="muted">
          {t("visits.tickHint")}
        </Txt>
        {questions.map((question) => (
          <CheckButton
            key={question.id}
            label={question.text[locale]}
            checked={asked.includes(question.id)}
            onChange={(ticked) => setListed(id, "askedQuestionIds", question.id, ticked)}
            testID="question-check"
          />
        ))}
      </Card>
      <Card heading={t("visits.own")}>
        {visit.ownQuestions.map((question) => (
          <Row key={question}>
            <Txt style={styles.question}>{question}</Txt>
            <DeleteButton
              subject={question}
              onDelete={() => setListed(id, "ownQuestions", question, false)}
              testID="question-delete"
            />
          </Row>
        ))}
        <NewItemField
          label={t("visits.newQuestion")}
          field="question"
          owner={id}
          onSave={(text) => setListed(id, "ownQuestions", singleLine(text), true)}
          testID="question"
        />
      </Card>
      <Card>
        <NoteField
          label={t("visits.told")}
          field="toldNotes"
          owner={id}
          saved={visit.toldNotes}
          onSave={(text) => setToldNotes(id, text)}
          testID="appointment-told"
        />
      </Card>
      <ConfirmButton
        label={t("common.delete")}
        question={t("visits.deleteQuestion")}
        detail={t("visits.deleteDetail")}
        onConfirm={() => deleteAppointment(id) && leave(navigation)}
        testID="appointment-delete"
      />
    </Page>
  );
}

const styles = StyleSheet.create({ question: { flex: 1 } });
