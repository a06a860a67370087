import type { ReasonCode } from '../../api/reports';
import type { IconName } from '../../components/Icon';

interface ReportReason {
  icon: IconName;
  label: string;
  description: string;
}

/** In display order. */
export const REPORT_REASONS: Record<ReasonCode, ReportReason> = {
  home_location: {
    icon: 'home-alert-outline',
    label: 'Shows where someone lives',
    description: "Your home or someone else's.",
  },
  harassment: {
    icon: 'account-alert-outline',
    label: 'Bullying or harassment',
    description: 'Insults, stalking or contact that you asked to stop.',
  },
  child_safety: {
    icon: 'human-child',
    label: 'Puts a child at risk',
    description: 'Abuse, grooming or sexual content involving anyone under 18.',
  },
  sexual_content: {
    icon: 'eye-off-outline',
    label: 'Nudity or sexual content',
    description: 'Sexual images, remarks or requests.',
  },
  violence: {
    icon: 'alert-octagon-outline',
    label: 'Violence or threats',
    description: 'It shows, threatens or encourages harm to others.',
  },
  hate: {
    icon: 'emoticon-angry-outline',
    label: 'Hate speech',
    description: 'It attacks people for who they are.',
  },
  self_harm: {
    icon: 'lifebuoy',
    label: 'Suicide or self-harm',
    description: 'Someone may hurt themselves, or urges others to.',
  },
  impersonation: {
    icon: 'drama-masks',
    label: 'Pretends to be someone else',
    description: "It uses your name or pictures, or someone else's.",
  },
  spam: {
    icon: 'bullhorn-outline',
    label: 'Spam or a scam',
    description: 'Ads, fake offers or the same thing over and over.',
  },
  other: {
    icon: 'dots-horizontal-circle-outline',
    label: 'Something else',
    description: 'It breaks the community rules in another way.',
  },
};
