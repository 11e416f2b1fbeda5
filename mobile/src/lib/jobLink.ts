const JOB_LINK_PATTERN = /\/j\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:[/?#]|$)/i;

/** Returns the job id in a link such as `zanat://j/{id}`, or null for any other link. */
export function parseJobLink(url: string): string | null {
  return JOB_LINK_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
