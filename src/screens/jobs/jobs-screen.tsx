import { useState } from "react";

import { JobCard } from "@/components/jobs/job-card";
import { JobTypeFilter } from "@/components/jobs/job-type-filter";
import { JOB_TYPE_ICONS } from "@/components/jobs/job-type-options";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ChipRow } from "@/components/shared/chip-row";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { EmptyState } from "@/components/shared/empty-state";
import { FloatingActionButton } from "@/components/shared/floating-action-button";
import { PagedList } from "@/components/shared/paged-list";
import { Screen } from "@/components/shared/screen";
import { SearchBar } from "@/components/shared/search-bar";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncStatusButton } from "@/components/sync/sync-status-button";
import type { JobType } from "@/domain/entities";
import {
  JOB_STATUS_LABELS,
  JOB_STATUSES,
  JOB_TYPE_LABELS,
  type JobStatusFilter,
} from "@/domain/jobs/jobs";
import { useHasJobs, useJobs } from "@/hooks/jobs/use-jobs";
import { useToday } from "@/hooks/time/use-today";
import type { TabScreenProps } from "@/navigation/types";

const STATUS_OPTIONS: { value: JobStatusFilter; label: string }[] = [
  { value: "open", label: "Open" },
  { value: "all", label: "All" },
  ...toChoiceOptions(JOB_STATUSES, JOB_STATUS_LABELS),
];

export function JobsScreen({ navigation, route }: TabScreenProps<"Jobs">) {
  const status = route.params?.status ?? "open";
  const [search, setSearch] = useState("");
  const [type, setType] = useState<JobType>();
  const today = useToday();
  const { data: hasJobs = true } = useHasJobs();
  const jobsQuery = useJobs({ search, status, type });
  const isFiltered = search !== "" || status !== "open" || type !== undefined;
  const openJobForm = () => navigation.navigate("JobForm", {});

  function clearFilters() {
    setType(undefined);
    navigation.setParams({ status: "all" });
  }

  if (!hasJobs) {
    return (
      <Screen title="Jobs" actions={<SyncStatusButton />}>
        <SyncBanner />
        <EmptyState
          icon="build"
          title="Add your first job"
          message="Book the visit, do the work, then invoice it from here."
        >
          <Button label="Add job" icon="add" onPress={openJobForm} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Jobs"
      scrollable={false}
      leadingAction={<JobTypeFilter onChange={setType} />}
      actions={<SyncStatusButton />}
      headerContent={
        <>
          <SearchBar
            value={search}
            onChangeText={setSearch}
            placeholder="Job, client, vehicle or plate"
            accessibilityLabel="Search jobs"
          />
          <ChipRow
            accessibilityLabel="Filter by status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        </>
      }
      floatingAction={<FloatingActionButton accessibilityLabel="New job" onPress={openJobForm} />}
    >
      <PagedList
        query={jobsQuery}
        renderItem={(job) => <JobCard job={job} today={today} />}
        header={
          <>
            <SyncBanner />
            {type && (
              <Banner
                tone="info"
                icon={JOB_TYPE_ICONS[type]}
                message={`${JOB_TYPE_LABELS[type]} only`}
                action={{ label: "Clear", onPress: () => setType(undefined) }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={isFiltered ? "search-off" : "check-circle"}
            title={isFiltered ? "No jobs match" : "No open jobs"}
            message={
              search
                ? "Try part of a title, name or plate."
                : "Pick another filter, or tap + to book a job."
            }
          >
            {(status !== "all" || type) && (
              <Button
                label={search ? "Search all jobs" : "Show all jobs"}
                variant="tinted"
                onPress={clearFilters}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
