import {
  type MessageTemplate,
  TEMPLATES_RECORD,
  type TemplateFields,
  templateFieldsSchema,
} from "services/pubSub/templates";
import type { AppContext } from "stores/appContext";
import { type RecordStore, createRecordStore } from "stores/createRecordStore";

/** The templates of all connections, sorted by name. A change can reject with a `StorageError`. */
export interface TemplatesStore extends RecordStore<MessageTemplate[]> {
  /** Creates a template, or replaces `previous`. */
  saveTemplate: (fields: TemplateFields, previous?: MessageTemplate) => Promise<void>;
  deleteTemplate: (templateId: string) => Promise<void>;
}

const omitTemplate = (templates: MessageTemplate[], templateId: string): MessageTemplate[] =>
  templates.filter(({ id }) => id !== templateId);

export const createTemplatesStore = ({ adapters, records }: AppContext): TemplatesStore => {
  const store = createRecordStore(records, TEMPLATES_RECORD);
  const { update } = store.getState();
  return {
    ...store,
    saveTemplate: async (fields, previous) => {
      const updatedAt = new Date().toISOString();
      const template = {
        ...templateFieldsSchema.parse(fields),
        id: previous?.id ?? adapters.crypto.randomUUID(),
        createdAt: previous?.createdAt ?? updatedAt,
        updatedAt,
      };
      await update((templates) =>
        [...omitTemplate(templates, template.id), template].sort((left, right) =>
          left.name.localeCompare(right.name),
        ),
      );
    },
    deleteTemplate: (templateId) => update((templates) => omitTemplate(templates, templateId)),
  };
};
