import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm, useFormContext } from "react-hook-form";
import { useStore } from "zustand";

import { useAppStores } from "hooks/useAppStores";
import type { Connection } from "services/connections/connection";
import {
  CONNECTION_FIELDS,
  type ConnectionFormValues,
  createConnectionFormSchema,
  getInitialFormValues,
} from "services/editor/connectionForm";

export type ConnectionForm = UseFormReturn<ConnectionFormValues>;

/** The names of the fields whose value is a `Value`. */
export type FieldOfType<Value> = {
  [Field in keyof ConnectionFormValues]: Value extends ConnectionFormValues[Field] ? Field : never;
}[keyof ConnectionFormValues];

export const useNewConnectionForm = (connection: Connection | undefined): ConnectionForm => {
  const connections = useStore(useAppStores().connections, (state) => state.value);
  const takenNames = connections.filter(({ id }) => id !== connection?.id).map(({ name }) => name);
  return useForm({
    defaultValues: getInitialFormValues(connection),
    resolver: zodResolver(createConnectionFormSchema(takenNames)),
    // The library follows the order in which fields mounted, which is not the screen's order.
    shouldFocusError: false,
  });
};

export const useConnectionForm = (): ConnectionForm => useFormContext<ConnectionFormValues>();

/** Sets only the fields that differ, so that equal `values` do not count as an edit. */
export const replaceFormValues = (form: ConnectionForm, values: ConnectionFormValues): void => {
  for (const field of CONNECTION_FIELDS) {
    if (values[field] !== form.getValues(field)) {
      form.setValue(field, values[field], { shouldDirty: true });
      form.clearErrors(field);
    }
  }
};
