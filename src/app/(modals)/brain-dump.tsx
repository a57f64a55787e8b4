export { BrainDumpSheet as default } from '@/components/brainDump/BrainDumpSheet';
