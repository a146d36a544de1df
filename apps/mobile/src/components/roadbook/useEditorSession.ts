import { useAccount } from "../../contexts/AccountContext";
import { useServices } from "../../contexts/ServicesContext";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useDownloadOnOpen } from "../../hooks/useDownloadOnOpen";
import { type EditorTarget, getTargetId, openEditorSession } from "../../repositories/roadbooks/openEditorSession";

/** Opens the editor's session once. A later change in the database must not replace what the author is editing. */
export function useEditorSession(target: EditorTarget) {
  const account = useAccount();
  const { camera } = useServices();
  const targetId = getTargetId(target);
  const { isDownloading, retryDownload } = useDownloadOnOpen(targetId);
  const isAvailable = useDatabaseQuery({
    queryKey: ["isEditorTargetAvailable", targetId],
    tables: ["track_chunks"],
    queryFn: async () => "roadbookId" in target || account.rides.hasCompleteTrack(targetId),
  });
  const session = useDatabaseQuery({
    queryKey: ["editorSession", targetId],
    tables: [],
    queryFn: () => openEditorSession({ ...account, camera }, target),
    enabled: isAvailable.data === true,
  });

  function getStatus(): "loading" | "error" | "missing" {
    if (isAvailable.isError || session.isError) return "error";
    const isMissing = session.data === null || (isAvailable.data === false && !isDownloading);
    return isMissing ? "missing" : "loading";
  }

  function retry(): void {
    retryDownload();
    isAvailable.refetch();
    if (isAvailable.data) session.refetch();
  }

  return { session: session.data, status: getStatus(), retry };
}
