import { topicStateSchema, type TopicState } from "@/src/shared/domain/records";
import { createCollection } from "@/src/shared/state/collection";

export const topicStates = createCollection({
  name: "topic",
  schema: topicStateSchema,
  idOf: ({ topicId }) => topicId,
});

export const updateTopic = (topicId: string, patch: Partial<TopicState>) =>
  topicStates.put({ topicId, status: "open", note: "", ...topicStates.get(topicId), ...patch });
