import { useState } from 'react';

import { compareByStart } from '../../domain/date-range';
import { isUnstartedJob } from '../../domain/job-booking';
import { useListJobSummariesQuery } from '../../redux/api/jobs-api';
import {
  useListReassignmentCandidatesQuery,
  useReassignJobsMutation,
} from '../../redux/api/roster-api';
import type { JobSummary, ReassignmentCandidate } from '../../services/api/generated/types.gen';
import { getDayRange } from '../../services/format/calendar';

export interface Reassignment {
  /** The jobs that can move. Undefined until they have loaded. */
  jobs: JobSummary[] | undefined;
  selectedJobIds: string[];
  /** Undefined until they have loaded, and while no job is selected. */
  candidates: ReassignmentCandidate[] | undefined;
  /** Undefined while the chosen worker is not free for the selected jobs. */
  selectedCandidate: ReassignmentCandidate | undefined;
  loadError: unknown;
  /** Cleared when the user changes the selection. */
  saveError: unknown;
  isSaving: boolean;
  setJobsSelected(jobIds: string[], isSelected: boolean): void;
  selectCandidate(workerId: string): void;
  /** Resolves to whether the selected jobs moved. */
  moveJobs(newWorkerId: string): Promise<boolean>;
  refetch(): Promise<unknown>;
}

/** The selection of a worker's jobs in `dayCount` days from `date`, at first all of them. */
export function useReassignment(workerId: string, date: string, dayCount: number): Reassignment {
  const [excludedJobIds, setExcludedJobIds] = useState<string[]>([]);
  const [candidateId, setCandidateId] = useState<string>();
  const [saveError, setSaveError] = useState<unknown>();
  const [reassignJobs, { isLoading: isSaving }] = useReassignJobsMutation();
  const jobsQuery = useListJobSummariesQuery({
    ...getDayRange(date, dayCount),
    worker_id: workerId,
  });
  const jobs = jobsQuery.currentData?.filter(isUnstartedJob).sort(compareByStart);
  const selectedJobIds = (jobs ?? []).map(job => job.id).filter(id => !excludedJobIds.includes(id));
  const hasSelection = selectedJobIds.length > 0;
  const candidatesQuery = useListReassignmentCandidatesQuery(selectedJobIds, {
    skip: !hasSelection,
  });
  // While a new selection loads, `data` keeps the previous list in place.
  const candidatePage = candidatesQuery.isFetching
    ? candidatesQuery.data
    : candidatesQuery.currentData;
  const candidates = candidatePage?.results;

  function setJobsSelected(jobIds: string[], isSelected: boolean): void {
    const otherIds = excludedJobIds.filter(id => !jobIds.includes(id));
    setExcludedJobIds(isSelected ? otherIds : [...otherIds, ...jobIds]);
    setSaveError(undefined);
  }

  function selectCandidate(newWorkerId: string): void {
    setCandidateId(newWorkerId);
    setSaveError(undefined);
  }

  async function moveJobs(newWorkerId: string): Promise<boolean> {
    const { error } = await reassignJobs({ job_ids: selectedJobIds, worker_id: newWorkerId });
    setSaveError(error);
    return error === undefined;
  }

  return {
    jobs,
    selectedJobIds,
    candidates,
    selectedCandidate: candidates?.find(
      candidate => candidate.worker_id === candidateId && candidate.is_available,
    ),
    loadError: [jobsQuery, candidatesQuery].find(query => query.isError)?.error,
    saveError,
    isSaving,
    setJobsSelected,
    selectCandidate,
    moveJobs,
    refetch: () => Promise.all([jobsQuery.refetch(), hasSelection && candidatesQuery.refetch()]),
  };
}
