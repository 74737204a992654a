/**
 * Other modules run only when first used. These must run at the start, since each signs up to be restored, refreshed
 * or wiped, or tells the outbox how to send a call that may be waiting there.
 */
import './companionCalls';
import './sendCalls';
import './useAccountStore';
import './useActionItemStore';
import './useAddressStore';
import './useBlockedSenderStore';
import './useBookingStore';
import './useCorrespondentStore';
import './useDeviceStore';
import './useDraftStore';
import './useExportStore';
import './useFeedbackStore';
import './useFilterStore';
import './useFolderStore';
import './useLabelStore';
import './useMessageStore';
import './useOutboxStore';
import './useReminderStore';
import './useSearchStore';
import './useSessionStore';
import './useUploadStore';
import './useVacationStore';
