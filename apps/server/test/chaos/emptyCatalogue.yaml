university: { name: 시험대학교 }
boards: []
