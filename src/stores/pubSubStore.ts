import { type StoreApi, createStore } from "zustand/vanilla";

import { toError } from "helpers/AppError";
import { encodeUtf8 } from "helpers/bytes";
import { publishMessage } from "redis/commands/publish";
import type { Subscription } from "redis/pubsub";
import { EMPTY_FEED, type FeedSnapshot, MessageFeed } from "services/pubSub/MessageFeed";
import {
  INITIAL_SUBSCRIBER_STATE,
  Subscriber,
  type SubscriberState,
} from "services/pubSub/Subscriber";
import type { SessionContext } from "stores/createSessionStores";

/** A nearby server answers between the two taps of a double tap, and the draft stays filled in. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

export interface SubscribeDraft {
  name: string;
  isPattern: boolean;
}

export interface PublishDraft {
  channel: string;
  payload: string;
}

export type PublishStatus =
  | { kind: "idle" }
  | { kind: "publishing" }
  | { kind: "published"; receiverCount: number; publishedAt: number }
  | { kind: "failed"; error: Error };

export interface PubSubState extends SubscriberState {
  feed: FeedSnapshot;
  subscribeDraft: SubscribeDraft;
  publishDraft: PublishDraft;
  /** The outcome for `publishDraft`. An edit resets it. */
  publishStatus: PublishStatus;

  editSubscribeDraft: (changes: Partial<SubscribeDraft>) => void;
  /** Subscribes to the draft and empties its name, or sets `failure` and keeps it. */
  subscribe: () => Promise<void>;
  unsubscribe: (subscription: Subscription) => Promise<void>;
  /** Opens the subscriber connection again after `connectionError`. */
  restoreSubscriptions: () => Promise<void>;
  clearFailure: () => void;
  setFeedPaused: (isPaused: boolean) => void;
  setFeedVisible: (isVisible: boolean) => void;
  clearFeed: () => void;
  editPublishDraft: (changes: Partial<PublishDraft>) => void;
  /** Publishes the draft. The outcome becomes `publishStatus`. */
  publish: () => Promise<void>;
}

export type PubSubStore = StoreApi<PubSubState>;

const isRepeatedTap = (status: PublishStatus): boolean =>
  status.kind === "publishing" ||
  (status.kind === "published" &&
    Math.abs(Date.now() - status.publishedAt) < DOUBLE_TAP_INTERVAL_MS);

export const createPubSubStore = ({ session }: SessionContext): PubSubStore =>
  createStore<PubSubState>((set, get) => {
    const messageFeed = new MessageFeed((feed) => set({ feed }));
    const subscriber = new Subscriber(session, {
      onMessage: (message) => messageFeed.add(message),
      onStateChange: (subscriberState) => set(subscriberState),
    });

    return {
      ...INITIAL_SUBSCRIBER_STATE,
      feed: EMPTY_FEED,
      subscribeDraft: { name: "", isPattern: false },
      publishDraft: { channel: "", payload: "" },
      publishStatus: { kind: "idle" },

      editSubscribeDraft: (changes) =>
        set({ subscribeDraft: { ...get().subscribeDraft, ...changes } }),

      subscribe: async () => {
        const { name, isPattern } = get().subscribeDraft;
        if (name === "") {
          return;
        }
        const isSubscribed = await subscriber.subscribe({ name: encodeUtf8(name), isPattern });
        if (isSubscribed && get().subscribeDraft.name === name) {
          get().editSubscribeDraft({ name: "" });
        }
      },

      unsubscribe: (subscription) => subscriber.unsubscribe(subscription),
      restoreSubscriptions: () => subscriber.restore(),
      clearFailure: () => subscriber.clearFailure(),
      setFeedPaused: (isPaused) => messageFeed.setPaused(isPaused),
      setFeedVisible: (isVisible) => messageFeed.setVisible(isVisible),
      clearFeed: () => messageFeed.clear(),

      editPublishDraft: (changes) => {
        const { publishDraft, publishStatus } = get();
        set({
          publishDraft: { ...publishDraft, ...changes },
          publishStatus: publishStatus.kind === "publishing" ? publishStatus : { kind: "idle" },
        });
      },

      publish: async () => {
        const { publishDraft, publishStatus } = get();
        if (publishDraft.channel === "" || isRepeatedTap(publishStatus)) {
          return;
        }
        set({ publishStatus: { kind: "publishing" } });
        try {
          const receiverCount = await publishMessage(
            session.getSender("any"),
            encodeUtf8(publishDraft.channel),
            encodeUtf8(publishDraft.payload),
          );
          set({ publishStatus: { kind: "published", receiverCount, publishedAt: Date.now() } });
        } catch (error) {
          set({ publishStatus: { kind: "failed", error: toError(error) } });
        }
      },
    };
  });
