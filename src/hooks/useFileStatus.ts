import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import type { FilePath } from '../types/adapters/fileStore';

type FileStatus = 'checking' | 'present' | 'missing';

/** A file that cannot be inspected counts as missing. */
export function useFileStatus(path: FilePath): FileStatus {
  const { files } = useDependencies();
  const [statusByPath, setStatusByPath] = useState<Record<FilePath, FileStatus>>({});

  useEffect(() => {
    void files
      .getFileInfo(path)
      .catch(() => undefined)
      .then((fileInfo) => setStatusByPath((statuses) => ({ ...statuses, [path]: fileInfo ? 'present' : 'missing' })));
  }, [files, path]);

  return statusByPath[path] ?? 'checking';
}
