import type { ReportPostRequest } from './communityRequests';

export * from './communityRequests';
export * from './detectContactDetails';

export interface CommunityCallables {
  reportPost(request: ReportPostRequest): void;
}

export type CommunityErrorReason = 'post_too_long' | 'post_deleted';
