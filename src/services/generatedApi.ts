import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "accounts",
  "auth",
  "calls",
  "catalog",
  "dashboards",
  "reports",
  "exports",
  "documents",
  "geocoding",
  "imports",
  "insights",
  "media",
  "notes",
  "notifications",
  "objectives",
  "operations",
  "orgs",
  "plans",
  "sales",
  "savedFilters",
  "shelves",
  "surveys",
  "sync",
  "users",
  "visits",
  "voice",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: (queryArg) => ({
          url: `/accounts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lng: queryArg.lng,
            search: queryArg.search,
            marketId: queryArg.marketId,
            distributorId: queryArg.distributorId,
            supplierId: queryArg.supplierId,
            ownerUserId: queryArg.ownerUserId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            notVisitedDays: queryArg.notVisitedDays,
            archived: queryArg.archived,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["accounts"],
      }),
      createAccount: build.mutation<
        CreateAccountApiResponse,
        CreateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts`,
          method: "POST",
          body: queryArg.accountCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["accounts"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: (queryArg) => ({ url: `/accounts/${queryArg.accountId}` }),
        providesTags: ["accounts"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts/${queryArg.accountId}`,
          method: "PATCH",
          body: queryArg.accountUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["accounts"],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: (queryArg) => ({
          url: `/contacts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["accounts"],
      }),
      createContact: build.mutation<
        CreateContactApiResponse,
        CreateContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts`,
          method: "POST",
          body: queryArg.contactCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["accounts"],
      }),
      updateContact: build.mutation<
        UpdateContactApiResponse,
        UpdateContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.contactId}`,
          method: "PATCH",
          body: queryArg.contactUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["accounts"],
      }),
      deleteContact: build.mutation<
        DeleteContactApiResponse,
        DeleteContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${queryArg.contactId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["accounts"],
      }),
      login: build.mutation<LoginApiResponse, LoginApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      sendHeartbeat: build.mutation<
        SendHeartbeatApiResponse,
        SendHeartbeatApiArg
      >({
        query: () => ({ url: `/auth/heartbeat`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets/confirm`,
          method: "POST",
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ["auth"],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/invitations/accept`,
          method: "POST",
          body: queryArg.invitationAcceptance,
        }),
        invalidatesTags: ["auth"],
      }),
      listPhoneCalls: build.query<
        ListPhoneCallsApiResponse,
        ListPhoneCallsApiArg
      >({
        query: (queryArg) => ({
          url: `/phone-calls`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["calls"],
      }),
      createPhoneCall: build.mutation<
        CreatePhoneCallApiResponse,
        CreatePhoneCallApiArg
      >({
        query: (queryArg) => ({
          url: `/phone-calls`,
          method: "POST",
          body: queryArg.phoneCallCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["calls"],
      }),
      getPhoneCall: build.query<GetPhoneCallApiResponse, GetPhoneCallApiArg>({
        query: (queryArg) => ({ url: `/phone-calls/${queryArg.callId}` }),
        providesTags: ["calls"],
      }),
      updatePhoneCall: build.mutation<
        UpdatePhoneCallApiResponse,
        UpdatePhoneCallApiArg
      >({
        query: (queryArg) => ({
          url: `/phone-calls/${queryArg.callId}`,
          method: "PATCH",
          body: queryArg.phoneCallUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["calls"],
      }),
      listFollowUps: build.query<ListFollowUpsApiResponse, ListFollowUpsApiArg>(
        {
          query: (queryArg) => ({
            url: `/follow-ups`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["calls"],
        },
      ),
      createFollowUp: build.mutation<
        CreateFollowUpApiResponse,
        CreateFollowUpApiArg
      >({
        query: (queryArg) => ({
          url: `/follow-ups`,
          method: "POST",
          body: queryArg.followUpCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["calls"],
      }),
      updateFollowUp: build.mutation<
        UpdateFollowUpApiResponse,
        UpdateFollowUpApiArg
      >({
        query: (queryArg) => ({
          url: `/follow-ups/${queryArg.followUpId}`,
          method: "PATCH",
          body: queryArg.followUpUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["calls"],
      }),
      listSuppliers: build.query<ListSuppliersApiResponse, ListSuppliersApiArg>(
        {
          query: (queryArg) => ({
            url: `/suppliers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["catalog"],
        },
      ),
      createSupplier: build.mutation<
        CreateSupplierApiResponse,
        CreateSupplierApiArg
      >({
        query: (queryArg) => ({
          url: `/suppliers`,
          method: "POST",
          body: queryArg.supplierCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      listDistributors: build.query<
        ListDistributorsApiResponse,
        ListDistributorsApiArg
      >({
        query: (queryArg) => ({
          url: `/distributors`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["catalog"],
      }),
      createDistributor: build.mutation<
        CreateDistributorApiResponse,
        CreateDistributorApiArg
      >({
        query: (queryArg) => ({
          url: `/distributors`,
          method: "POST",
          body: queryArg.companyCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["catalog"],
      }),
      createProduct: build.mutation<
        CreateProductApiResponse,
        CreateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products`,
          method: "POST",
          body: queryArg.productCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      updateSupplier: build.mutation<
        UpdateSupplierApiResponse,
        UpdateSupplierApiArg
      >({
        query: (queryArg) => ({
          url: `/suppliers/${queryArg.supplierId}`,
          method: "PATCH",
          body: queryArg.supplierUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      updateDistributor: build.mutation<
        UpdateDistributorApiResponse,
        UpdateDistributorApiArg
      >({
        query: (queryArg) => ({
          url: `/distributors/${queryArg.distributorId}`,
          method: "PATCH",
          body: queryArg.companyUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      updateProduct: build.mutation<
        UpdateProductApiResponse,
        UpdateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products/${queryArg.productId}`,
          method: "PATCH",
          body: queryArg.productUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      assignBrand: build.mutation<AssignBrandApiResponse, AssignBrandApiArg>({
        query: (queryArg) => ({
          url: `/products/brand-assignments`,
          method: "POST",
          body: queryArg.brandAssignment,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["catalog"],
      }),
      getDashboardEmbed: build.query<
        GetDashboardEmbedApiResponse,
        GetDashboardEmbedApiArg
      >({
        query: () => ({ url: `/dashboards/embed` }),
        providesTags: ["dashboards"],
      }),
      createReportToken: build.mutation<
        CreateReportTokenApiResponse,
        CreateReportTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/dashboards/tokens`,
          method: "POST",
          body: queryArg.reportTokenRequest,
        }),
        invalidatesTags: ["dashboards"],
      }),
      getOverviewReport: build.query<
        GetOverviewReportApiResponse,
        GetOverviewReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/overview`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            groupBy: queryArg.groupBy,
            marketId: queryArg.marketId,
            supplierId: queryArg.supplierId,
            distributorId: queryArg.distributorId,
            repId: queryArg.repId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            category: queryArg.category,
            brand: queryArg.brand,
            section: queryArg.section,
            caseUnit: queryArg.caseUnit,
          },
        }),
        providesTags: ["reports"],
      }),
      getSalesReport: build.query<
        GetSalesReportApiResponse,
        GetSalesReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/sales`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            groupBy: queryArg.groupBy,
            marketId: queryArg.marketId,
            supplierId: queryArg.supplierId,
            distributorId: queryArg.distributorId,
            repId: queryArg.repId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            category: queryArg.category,
            brand: queryArg.brand,
            section: queryArg.section,
            caseUnit: queryArg.caseUnit,
          },
        }),
        providesTags: ["reports"],
      }),
      getShelfReport: build.query<
        GetShelfReportApiResponse,
        GetShelfReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/shelf`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            groupBy: queryArg.groupBy,
            marketId: queryArg.marketId,
            supplierId: queryArg.supplierId,
            distributorId: queryArg.distributorId,
            repId: queryArg.repId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            category: queryArg.category,
            brand: queryArg.brand,
            section: queryArg.section,
            caseUnit: queryArg.caseUnit,
          },
        }),
        providesTags: ["reports"],
      }),
      getExecutionReport: build.query<
        GetExecutionReportApiResponse,
        GetExecutionReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/execution`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            groupBy: queryArg.groupBy,
            marketId: queryArg.marketId,
            supplierId: queryArg.supplierId,
            distributorId: queryArg.distributorId,
            repId: queryArg.repId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            category: queryArg.category,
            brand: queryArg.brand,
            section: queryArg.section,
            caseUnit: queryArg.caseUnit,
          },
        }),
        providesTags: ["reports"],
      }),
      getTeamReport: build.query<GetTeamReportApiResponse, GetTeamReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/team`,
            params: {
              startDate: queryArg.startDate,
              endDate: queryArg.endDate,
              groupBy: queryArg.groupBy,
              marketId: queryArg.marketId,
              supplierId: queryArg.supplierId,
              distributorId: queryArg.distributorId,
              repId: queryArg.repId,
              channel: queryArg.channel,
              tier: queryArg.tier,
              category: queryArg.category,
              brand: queryArg.brand,
              section: queryArg.section,
              caseUnit: queryArg.caseUnit,
            },
          }),
          providesTags: ["reports"],
        },
      ),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/exports/report`,
          params: {
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            groupBy: queryArg.groupBy,
            marketId: queryArg.marketId,
            supplierId: queryArg.supplierId,
            distributorId: queryArg.distributorId,
            repId: queryArg.repId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            category: queryArg.category,
            brand: queryArg.brand,
            section: queryArg.section,
            caseUnit: queryArg.caseUnit,
            report: queryArg.report,
            format: queryArg.format,
            language: queryArg.language,
          },
        }),
        providesTags: ["exports"],
      }),
      createDocument: build.mutation<
        CreateDocumentApiResponse,
        CreateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg.documentCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["documents"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              supplierId: queryArg.supplierId,
              marketId: queryArg.marketId,
            },
          }),
          providesTags: ["documents"],
        },
      ),
      updateDocument: build.mutation<
        UpdateDocumentApiResponse,
        UpdateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}`,
          method: "PATCH",
          body: queryArg.documentUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["documents"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["documents"],
      }),
      getDocumentFile: build.query<
        GetDocumentFileApiResponse,
        GetDocumentFileApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}/file`,
        }),
        providesTags: ["documents"],
      }),
      getDocumentThumbnail: build.query<
        GetDocumentThumbnailApiResponse,
        GetDocumentThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.documentId}/thumbnail`,
        }),
        providesTags: ["documents"],
      }),
      listPresentationLogs: build.query<
        ListPresentationLogsApiResponse,
        ListPresentationLogsApiArg
      >({
        query: (queryArg) => ({
          url: `/presentation-logs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            visitId: queryArg.visitId,
            documentId: queryArg.documentId,
          },
        }),
        providesTags: ["documents"],
      }),
      createPresentationLog: build.mutation<
        CreatePresentationLogApiResponse,
        CreatePresentationLogApiArg
      >({
        query: (queryArg) => ({
          url: `/presentation-logs`,
          method: "POST",
          body: queryArg.presentationLogCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["documents"],
      }),
      exportAccounts: build.query<
        ExportAccountsApiResponse,
        ExportAccountsApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/accounts`,
          params: {
            search: queryArg.search,
            marketId: queryArg.marketId,
            distributorId: queryArg.distributorId,
            supplierId: queryArg.supplierId,
            ownerUserId: queryArg.ownerUserId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            notVisitedDays: queryArg.notVisitedDays,
            archived: queryArg.archived,
            format: queryArg.format,
            language: queryArg.language,
            accountId: queryArg.accountId,
            visitStatus: queryArg.visitStatus,
            dayStart: queryArg.dayStart,
          },
        }),
        providesTags: ["exports"],
      }),
      exportVisits: build.query<ExportVisitsApiResponse, ExportVisitsApiArg>({
        query: (queryArg) => ({
          url: `/exports/visits`,
          params: {
            search: queryArg.search,
            marketId: queryArg.marketId,
            distributorId: queryArg.distributorId,
            supplierId: queryArg.supplierId,
            ownerUserId: queryArg.ownerUserId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            notVisitedDays: queryArg.notVisitedDays,
            archived: queryArg.archived,
            format: queryArg.format,
            language: queryArg.language,
            accountId: queryArg.accountId,
            visitStatus: queryArg.visitStatus,
            dayStart: queryArg.dayStart,
            userId: queryArg.userId,
            status: queryArg.status,
            flaggedOnly: queryArg.flaggedOnly,
            since: queryArg.since,
            before: queryArg.before,
          },
        }),
        providesTags: ["exports"],
      }),
      exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
        query: (queryArg) => ({
          url: `/exports/sales`,
          params: {
            search: queryArg.search,
            marketId: queryArg.marketId,
            distributorId: queryArg.distributorId,
            supplierId: queryArg.supplierId,
            ownerUserId: queryArg.ownerUserId,
            channel: queryArg.channel,
            tier: queryArg.tier,
            notVisitedDays: queryArg.notVisitedDays,
            archived: queryArg.archived,
            format: queryArg.format,
            language: queryArg.language,
            accountId: queryArg.accountId,
            visitStatus: queryArg.visitStatus,
            dayStart: queryArg.dayStart,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["exports"],
      }),
      searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
        query: (queryArg) => ({
          url: `/geocoding/cities`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ["geocoding"],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.bodyCreateImport,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["imports"],
        },
      ),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({ url: `/imports/${queryArg.importId}` }),
        providesTags: ["imports"],
      }),
      discardImport: build.mutation<
        DiscardImportApiResponse,
        DiscardImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["imports"],
      }),
      listImportValues: build.query<
        ListImportValuesApiResponse,
        ListImportValuesApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}/values`,
          params: {
            field: queryArg.field,
            columnIndex: queryArg.columnIndex,
          },
        }),
        providesTags: ["imports"],
      }),
      selectImportSheet: build.mutation<
        SelectImportSheetApiResponse,
        SelectImportSheetApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}/sheet`,
          method: "POST",
          body: queryArg.sheetSelection,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["imports"],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}/preview`,
          method: "POST",
          body: queryArg.importSettings,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["imports"],
      }),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}/start`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["imports"],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}/undo`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["imports"],
      }),
      downloadImportIssues: build.query<
        DownloadImportIssuesApiResponse,
        DownloadImportIssuesApiArg
      >({
        query: (queryArg) => ({ url: `/imports/${queryArg.importId}/issues` }),
        providesTags: ["imports"],
      }),
      listInsights: build.query<ListInsightsApiResponse, ListInsightsApiArg>({
        query: (queryArg) => ({
          url: `/insights`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            accountId: queryArg.accountId,
            marketId: queryArg.marketId,
            ownerUserId: queryArg.ownerUserId,
            code: queryArg.code,
          },
        }),
        providesTags: ["insights"],
      }),
      countInsights: build.query<CountInsightsApiResponse, CountInsightsApiArg>(
        {
          query: (queryArg) => ({
            url: `/insights/counts`,
            params: {
              status: queryArg.status,
              accountId: queryArg.accountId,
              marketId: queryArg.marketId,
              ownerUserId: queryArg.ownerUserId,
            },
          }),
          providesTags: ["insights"],
        },
      ),
      updateInsight: build.mutation<
        UpdateInsightApiResponse,
        UpdateInsightApiArg
      >({
        query: (queryArg) => ({
          url: `/insights/${queryArg.insightId}`,
          method: "PATCH",
          body: queryArg.insightUpdate,
        }),
        invalidatesTags: ["insights"],
      }),
      createEvidencePhoto: build.mutation<
        CreateEvidencePhotoApiResponse,
        CreateEvidencePhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/evidence-photos`,
          method: "POST",
          body: queryArg.evidencePhotoCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["media"],
      }),
      getEvidencePhotoImage: build.query<
        GetEvidencePhotoImageApiResponse,
        GetEvidencePhotoImageApiArg
      >({
        query: (queryArg) => ({
          url: `/evidence-photos/${queryArg.photoId}/image`,
          params: {
            variant: queryArg.variant,
          },
        }),
        providesTags: ["media"],
      }),
      listNotes: build.query<ListNotesApiResponse, ListNotesApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
            visitId: queryArg.visitId,
          },
        }),
        providesTags: ["notes"],
      }),
      createNote: build.mutation<CreateNoteApiResponse, CreateNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          method: "POST",
          body: queryArg.noteCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["notes"],
      }),
      updateNote: build.mutation<UpdateNoteApiResponse, UpdateNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes/${queryArg.noteId}`,
          method: "PATCH",
          body: queryArg.noteUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["notes"],
      }),
      deleteNote: build.mutation<DeleteNoteApiResponse, DeleteNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes/${queryArg.noteId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["notes"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            type: queryArg["type"],
            unreadOnly: queryArg.unreadOnly,
            since: queryArg.since,
            before: queryArg.before,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.notificationSelection,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["notifications"],
      }),
      listObjectives: build.query<
        ListObjectivesApiResponse,
        ListObjectivesApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["objectives"],
      }),
      createObjective: build.mutation<
        CreateObjectiveApiResponse,
        CreateObjectiveApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives`,
          method: "POST",
          body: queryArg.objectiveCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["objectives"],
      }),
      updateObjective: build.mutation<
        UpdateObjectiveApiResponse,
        UpdateObjectiveApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives/${queryArg.objectiveId}`,
          method: "PATCH",
          body: queryArg.objectiveUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["objectives"],
      }),
      deleteObjective: build.mutation<
        DeleteObjectiveApiResponse,
        DeleteObjectiveApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives/${queryArg.objectiveId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["objectives"],
      }),
      listObjectiveProgress: build.query<
        ListObjectiveProgressApiResponse,
        ListObjectiveProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/objective-progress`,
          params: {
            minEndDate: queryArg.minEndDate,
          },
        }),
        providesTags: ["objectives"],
      }),
      listOwnerProgress: build.query<
        ListOwnerProgressApiResponse,
        ListOwnerProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives/${queryArg.objectiveId}/owners`,
        }),
        providesTags: ["objectives"],
      }),
      listAccountProgress: build.query<
        ListAccountProgressApiResponse,
        ListAccountProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/objectives/${queryArg.objectiveId}/accounts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            ownerUserId: queryArg.ownerUserId,
            status: queryArg.status,
          },
        }),
        providesTags: ["objectives"],
      }),
      listObjectiveExecutions: build.query<
        ListObjectiveExecutionsApiResponse,
        ListObjectiveExecutionsApiArg
      >({
        query: (queryArg) => ({
          url: `/objective-executions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
            visitId: queryArg.visitId,
            callId: queryArg.callId,
            objectiveId: queryArg.objectiveId,
          },
        }),
        providesTags: ["objectives"],
      }),
      createObjectiveExecution: build.mutation<
        CreateObjectiveExecutionApiResponse,
        CreateObjectiveExecutionApiArg
      >({
        query: (queryArg) => ({
          url: `/objective-executions`,
          method: "POST",
          body: queryArg.objectiveExecutionCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["objectives"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["operations"],
      }),
      getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
        query: () => ({ url: `/config` }),
        providesTags: ["orgs"],
      }),
      listMarkets: build.query<ListMarketsApiResponse, ListMarketsApiArg>({
        query: (queryArg) => ({
          url: `/markets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["orgs"],
      }),
      createMarket: build.mutation<CreateMarketApiResponse, CreateMarketApiArg>(
        {
          query: (queryArg) => ({
            url: `/markets`,
            method: "POST",
            body: queryArg.marketCreate,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["orgs"],
        },
      ),
      updateMarket: build.mutation<UpdateMarketApiResponse, UpdateMarketApiArg>(
        {
          query: (queryArg) => ({
            url: `/markets/${queryArg.marketId}`,
            method: "PATCH",
            body: queryArg.marketUpdate,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["orgs"],
        },
      ),
      updateOrg: build.mutation<UpdateOrgApiResponse, UpdateOrgApiArg>({
        query: (queryArg) => ({
          url: `/org`,
          method: "PATCH",
          body: queryArg.orgUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["orgs"],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>(
        {
          query: () => ({ url: `/time-zones` }),
          providesTags: ["orgs"],
        },
      ),
      listPlannedVisits: build.query<
        ListPlannedVisitsApiResponse,
        ListPlannedVisitsApiArg
      >({
        query: (queryArg) => ({
          url: `/planned-visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["plans"],
      }),
      listDayNotes: build.query<ListDayNotesApiResponse, ListDayNotesApiArg>({
        query: (queryArg) => ({
          url: `/day-notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["plans"],
      }),
      addStop: build.mutation<AddStopApiResponse, AddStopApiArg>({
        query: (queryArg) => ({
          url: `/plan/${queryArg.date}/stops`,
          method: "POST",
          body: queryArg.plannedVisitCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans"],
      }),
      updateStop: build.mutation<UpdateStopApiResponse, UpdateStopApiArg>({
        query: (queryArg) => ({
          url: `/plan/${queryArg.date}/stops/${queryArg.accountId}`,
          method: "PATCH",
          body: queryArg.plannedVisitUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans"],
      }),
      removeStop: build.mutation<RemoveStopApiResponse, RemoveStopApiArg>({
        query: (queryArg) => ({
          url: `/plan/${queryArg.date}/stops/${queryArg.accountId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans"],
      }),
      reorderDay: build.mutation<ReorderDayApiResponse, ReorderDayApiArg>({
        query: (queryArg) => ({
          url: `/plan/${queryArg.date}/order`,
          method: "PUT",
          body: queryArg.dayOrderUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans"],
      }),
      saveDayNote: build.mutation<SaveDayNoteApiResponse, SaveDayNoteApiArg>({
        query: (queryArg) => ({
          url: `/plan/${queryArg.date}/note`,
          method: "PUT",
          body: queryArg.dayNoteUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["plans"],
      }),
      getAccountSales: build.query<
        GetAccountSalesApiResponse,
        GetAccountSalesApiArg
      >({
        query: (queryArg) => ({ url: `/accounts/${queryArg.accountId}/sales` }),
        providesTags: ["sales"],
      }),
      listSavedFilters: build.query<
        ListSavedFiltersApiResponse,
        ListSavedFiltersApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["savedFilters"],
      }),
      createSavedFilter: build.mutation<
        CreateSavedFilterApiResponse,
        CreateSavedFilterApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters`,
          method: "POST",
          body: queryArg.savedFilterCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["savedFilters"],
      }),
      deleteSavedFilter: build.mutation<
        DeleteSavedFilterApiResponse,
        DeleteSavedFilterApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-filters/${queryArg.filterId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["savedFilters"],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
            visitId: queryArg.visitId,
          },
        }),
        providesTags: ["shelves"],
      }),
      createPhoto: build.mutation<CreatePhotoApiResponse, CreatePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          method: "POST",
          body: queryArg.shelfPhotoCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["shelves"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({ url: `/photos/${queryArg.photoId}` }),
        providesTags: ["shelves"],
      }),
      correctPhoto: build.mutation<CorrectPhotoApiResponse, CorrectPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/photos/${queryArg.photoId}`,
            method: "PATCH",
            body: queryArg.shelfPhotoCorrection,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["shelves"],
        },
      ),
      deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${queryArg.photoId}`,
          method: "DELETE",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["shelves"],
      }),
      getPhotoImage: build.query<GetPhotoImageApiResponse, GetPhotoImageApiArg>(
        {
          query: (queryArg) => ({
            url: `/photos/${queryArg.photoId}/image`,
            params: {
              variant: queryArg.variant,
            },
          }),
          providesTags: ["shelves"],
        },
      ),
      restartPhotoAnalysis: build.mutation<
        RestartPhotoAnalysisApiResponse,
        RestartPhotoAnalysisApiArg
      >({
        query: (queryArg) => ({
          url: `/photos/${queryArg.photoId}/analysis`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["shelves"],
      }),
      listProductReferences: build.query<
        ListProductReferencesApiResponse,
        ListProductReferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/product-references`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            productId: queryArg.productId,
          },
        }),
        providesTags: ["shelves"],
      }),
      createPackShot: build.mutation<
        CreatePackShotApiResponse,
        CreatePackShotApiArg
      >({
        query: (queryArg) => ({
          url: `/product-references`,
          method: "POST",
          body: queryArg.packShotCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["shelves"],
      }),
      getProductReferenceImage: build.query<
        GetProductReferenceImageApiResponse,
        GetProductReferenceImageApiArg
      >({
        query: (queryArg) => ({
          url: `/product-references/${queryArg.referenceId}/image`,
        }),
        providesTags: ["shelves"],
      }),
      deleteProductReference: build.mutation<
        DeleteProductReferenceApiResponse,
        DeleteProductReferenceApiArg
      >({
        query: (queryArg) => ({
          url: `/product-references/${queryArg.referenceId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["shelves"],
      }),
      listSurveys: build.query<ListSurveysApiResponse, ListSurveysApiArg>({
        query: (queryArg) => ({
          url: `/surveys`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["surveys"],
      }),
      createSurvey: build.mutation<CreateSurveyApiResponse, CreateSurveyApiArg>(
        {
          query: (queryArg) => ({
            url: `/surveys`,
            method: "POST",
            body: queryArg.surveyCreate,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["surveys"],
        },
      ),
      updateSurvey: build.mutation<UpdateSurveyApiResponse, UpdateSurveyApiArg>(
        {
          query: (queryArg) => ({
            url: `/surveys/${queryArg.surveyId}`,
            method: "PATCH",
            body: queryArg.surveyUpdate,
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["surveys"],
        },
      ),
      deleteSurvey: build.mutation<DeleteSurveyApiResponse, DeleteSurveyApiArg>(
        {
          query: (queryArg) => ({
            url: `/surveys/${queryArg.surveyId}`,
            method: "DELETE",
            headers: {
              "Idempotency-Key": queryArg["Idempotency-Key"],
            },
          }),
          invalidatesTags: ["surveys"],
        },
      ),
      getSurveyReport: build.query<
        GetSurveyReportApiResponse,
        GetSurveyReportApiArg
      >({
        query: (queryArg) => ({
          url: `/surveys/${queryArg.surveyId}/report`,
          params: {
            marketId: queryArg.marketId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["surveys"],
      }),
      exportSurveyResponses: build.query<
        ExportSurveyResponsesApiResponse,
        ExportSurveyResponsesApiArg
      >({
        query: (queryArg) => ({
          url: `/surveys/${queryArg.surveyId}/export`,
          params: {
            marketId: queryArg.marketId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            format: queryArg.format,
            language: queryArg.language,
          },
        }),
        providesTags: ["surveys"],
      }),
      listSurveyResponses: build.query<
        ListSurveyResponsesApiResponse,
        ListSurveyResponsesApiArg
      >({
        query: (queryArg) => ({
          url: `/survey-responses`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
            visitId: queryArg.visitId,
            callId: queryArg.callId,
            surveyId: queryArg.surveyId,
          },
        }),
        providesTags: ["surveys"],
      }),
      createSurveyResponse: build.mutation<
        CreateSurveyResponseApiResponse,
        CreateSurveyResponseApiArg
      >({
        query: (queryArg) => ({
          url: `/survey-responses`,
          method: "POST",
          body: queryArg.surveyResponseCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["surveys"],
      }),
      listChanges: build.query<ListChangesApiResponse, ListChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync/changes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.profileUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["users"],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          method: "POST",
          body: queryArg.userInvitation,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.userUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/invitations`,
          method: "POST",
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      transferAccounts: build.mutation<
        TransferAccountsApiResponse,
        TransferAccountsApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/account-transfers`,
          method: "POST",
          body: queryArg.accountTransfer,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      assignAccounts: build.mutation<
        AssignAccountsApiResponse,
        AssignAccountsApiArg
      >({
        query: (queryArg) => ({
          url: `/markets/${queryArg.marketId}/account-assignments`,
          method: "POST",
          body: queryArg.accountTransfer,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["users"],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            accountId: queryArg.accountId,
            userId: queryArg.userId,
            marketId: queryArg.marketId,
            status: queryArg.status,
            flaggedOnly: queryArg.flaggedOnly,
            since: queryArg.since,
            before: queryArg.before,
          },
        }),
        providesTags: ["visits"],
      }),
      createVisit: build.mutation<CreateVisitApiResponse, CreateVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          method: "POST",
          body: queryArg.visitCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["visits"],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({ url: `/visits/${queryArg.visitId}` }),
        providesTags: ["visits"],
      }),
      updateVisit: build.mutation<UpdateVisitApiResponse, UpdateVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${queryArg.visitId}`,
          method: "PATCH",
          body: queryArg.visitUpdate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["visits"],
      }),
      transcribeRecording: build.mutation<
        TranscribeRecordingApiResponse,
        TranscribeRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/transcribe`,
          method: "POST",
          body: queryArg.transcriptionCreate,
        }),
        invalidatesTags: ["voice"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListAccountsApiResponse =
  /** status 200 Successful Response */ PageAccountRead;
export type ListAccountsApiArg = {
  cursor?: string | null;
  limit?: number;
  lat?: number | null;
  lng?: number | null;
  search?: string;
  marketId?: string[];
  distributorId?: string[];
  supplierId?: string[];
  ownerUserId?: string[];
  channel?: Channel[];
  tier?: Tier[];
  notVisitedDays?: number | null;
  archived?: boolean;
  sort?: AccountSort;
};
export type CreateAccountApiResponse =
  /** status 201 Successful Response */ AccountRead;
export type CreateAccountApiArg = {
  "Idempotency-Key"?: string | null;
  accountCreate: AccountCreate;
};
export type GetAccountApiResponse =
  /** status 200 Successful Response */ AccountRead;
export type GetAccountApiArg = {
  accountId: string;
};
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ AccountRead;
export type UpdateAccountApiArg = {
  accountId: string;
  "Idempotency-Key"?: string | null;
  accountUpdate: AccountUpdate;
};
export type ListContactsApiResponse =
  /** status 200 Successful Response */ PageContactRead;
export type ListContactsApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
};
export type CreateContactApiResponse =
  /** status 201 Successful Response */ ContactRead;
export type CreateContactApiArg = {
  "Idempotency-Key"?: string | null;
  contactCreate: ContactCreate;
};
export type UpdateContactApiResponse =
  /** status 200 Successful Response */ ContactRead;
export type UpdateContactApiArg = {
  contactId: string;
  "Idempotency-Key"?: string | null;
  contactUpdate: ContactUpdate;
};
export type DeleteContactApiResponse = unknown;
export type DeleteContactApiArg = {
  contactId: string;
  "Idempotency-Key"?: string | null;
};
export type LoginApiResponse = /** status 200 Successful Response */ SignInRead;
export type LoginApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ TokensRead;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = void;
export type SendHeartbeatApiResponse = unknown;
export type SendHeartbeatApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse =
  /** status 200 Successful Response */ SignInRead;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type AcceptInvitationApiResponse =
  /** status 200 Successful Response */ SignInRead;
export type AcceptInvitationApiArg = {
  invitationAcceptance: InvitationAcceptance;
};
export type ListPhoneCallsApiResponse =
  /** status 200 Successful Response */ PagePhoneCallRead;
export type ListPhoneCallsApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
};
export type CreatePhoneCallApiResponse =
  /** status 201 Successful Response */ PhoneCallRead;
export type CreatePhoneCallApiArg = {
  "Idempotency-Key"?: string | null;
  phoneCallCreate: PhoneCallCreate;
};
export type GetPhoneCallApiResponse =
  /** status 200 Successful Response */ PhoneCallRead;
export type GetPhoneCallApiArg = {
  callId: string;
};
export type UpdatePhoneCallApiResponse =
  /** status 200 Successful Response */ PhoneCallRead;
export type UpdatePhoneCallApiArg = {
  callId: string;
  "Idempotency-Key"?: string | null;
  phoneCallUpdate: PhoneCallUpdate;
};
export type ListFollowUpsApiResponse =
  /** status 200 Successful Response */ PageFollowUpRead;
export type ListFollowUpsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateFollowUpApiResponse =
  /** status 201 Successful Response */ FollowUpRead;
export type CreateFollowUpApiArg = {
  "Idempotency-Key"?: string | null;
  followUpCreate: FollowUpCreate;
};
export type UpdateFollowUpApiResponse =
  /** status 200 Successful Response */ FollowUpRead;
export type UpdateFollowUpApiArg = {
  followUpId: string;
  "Idempotency-Key"?: string | null;
  followUpUpdate: FollowUpUpdate;
};
export type ListSuppliersApiResponse =
  /** status 200 Successful Response */ PageSupplierRead;
export type ListSuppliersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSupplierApiResponse =
  /** status 201 Successful Response */ SupplierRead;
export type CreateSupplierApiArg = {
  "Idempotency-Key"?: string | null;
  supplierCreate: SupplierCreate;
};
export type ListDistributorsApiResponse =
  /** status 200 Successful Response */ PageDistributorRead;
export type ListDistributorsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateDistributorApiResponse =
  /** status 201 Successful Response */ DistributorRead;
export type CreateDistributorApiArg = {
  "Idempotency-Key"?: string | null;
  companyCreate: CompanyCreate;
};
export type ListProductsApiResponse =
  /** status 200 Successful Response */ PageProductRead;
export type ListProductsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateProductApiResponse =
  /** status 201 Successful Response */ ProductRead;
export type CreateProductApiArg = {
  "Idempotency-Key"?: string | null;
  productCreate: ProductCreate;
};
export type UpdateSupplierApiResponse =
  /** status 200 Successful Response */ SupplierRead;
export type UpdateSupplierApiArg = {
  supplierId: string;
  "Idempotency-Key"?: string | null;
  supplierUpdate: SupplierUpdate;
};
export type UpdateDistributorApiResponse =
  /** status 200 Successful Response */ DistributorRead;
export type UpdateDistributorApiArg = {
  distributorId: string;
  "Idempotency-Key"?: string | null;
  companyUpdate: CompanyUpdate;
};
export type UpdateProductApiResponse =
  /** status 200 Successful Response */ ProductRead;
export type UpdateProductApiArg = {
  productId: string;
  "Idempotency-Key"?: string | null;
  productUpdate: ProductUpdate;
};
export type AssignBrandApiResponse = unknown;
export type AssignBrandApiArg = {
  "Idempotency-Key"?: string | null;
  brandAssignment: BrandAssignment;
};
export type GetDashboardEmbedApiResponse =
  /** status 200 Successful Response */ DashboardEmbed;
export type GetDashboardEmbedApiArg = void;
export type CreateReportTokenApiResponse =
  /** status 200 Successful Response */ ReportToken;
export type CreateReportTokenApiArg = {
  reportTokenRequest: ReportTokenRequest;
};
export type GetOverviewReportApiResponse =
  /** status 200 Successful Response */ OverviewReportRead;
export type GetOverviewReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
};
export type GetSalesReportApiResponse =
  /** status 200 Successful Response */ SalesReport;
export type GetSalesReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
};
export type GetShelfReportApiResponse =
  /** status 200 Successful Response */ ShelfReportRead;
export type GetShelfReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
};
export type GetExecutionReportApiResponse =
  /** status 200 Successful Response */ ExecutionReportRead;
export type GetExecutionReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
};
export type GetTeamReportApiResponse =
  /** status 200 Successful Response */ TeamReportRead;
export type GetTeamReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
};
export type ExportReportApiResponse = unknown;
export type ExportReportApiArg = {
  startDate: string;
  endDate: string;
  groupBy?: Dimension;
  marketId?: string | null;
  supplierId?: string | null;
  distributorId?: string | "none" | null;
  repId?: string | "none" | null;
  channel?: Channel | null;
  tier?: Tier | null;
  category?: Category | null;
  brand?: string | null;
  section?: ShelfSection | null;
  caseUnit?: CaseUnit;
  report: ReportName;
  format: ExportFormat;
  language?: Language;
};
export type CreateDocumentApiResponse =
  /** status 201 Successful Response */ DocumentRead;
export type CreateDocumentApiArg = {
  "Idempotency-Key"?: string | null;
  documentCreate: DocumentCreate;
};
export type ListDocumentsApiResponse =
  /** status 200 Successful Response */ PageDocumentRead;
export type ListDocumentsApiArg = {
  cursor?: string | null;
  limit?: number;
  supplierId?: string | null;
  marketId?: string | null;
};
export type UpdateDocumentApiResponse =
  /** status 200 Successful Response */ DocumentRead;
export type UpdateDocumentApiArg = {
  documentId: string;
  "Idempotency-Key"?: string | null;
  documentUpdate: DocumentUpdate;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  documentId: string;
  "Idempotency-Key"?: string | null;
};
export type GetDocumentFileApiResponse =
  /** status 200 The file's content */ Blob;
export type GetDocumentFileApiArg = {
  documentId: string;
};
export type GetDocumentThumbnailApiResponse =
  /** status 200 The file's content */ Blob;
export type GetDocumentThumbnailApiArg = {
  documentId: string;
};
export type ListPresentationLogsApiResponse =
  /** status 200 Successful Response */ PagePresentationLogRead;
export type ListPresentationLogsApiArg = {
  cursor?: string | null;
  limit?: number;
  visitId?: string | null;
  documentId?: string | null;
};
export type CreatePresentationLogApiResponse =
  /** status 201 Successful Response */ PresentationLogRead;
export type CreatePresentationLogApiArg = {
  "Idempotency-Key"?: string | null;
  presentationLogCreate: PresentationLogCreate;
};
export type ExportAccountsApiResponse = unknown;
export type ExportAccountsApiArg = {
  search?: string;
  marketId?: string[];
  distributorId?: string[];
  supplierId?: string[];
  ownerUserId?: string[];
  channel?: Channel[];
  tier?: Tier[];
  notVisitedDays?: number | null;
  archived?: boolean;
  format: ExportFormat;
  language?: Language;
  accountId?: string | null;
  visitStatus?: AccountVisitStatus[];
  /** Today's midnight with the user's UTC offset, from which days are counted. */
  dayStart?: string | null;
};
export type ExportVisitsApiResponse = unknown;
export type ExportVisitsApiArg = {
  search?: string;
  marketId?: string[];
  distributorId?: string[];
  supplierId?: string[];
  ownerUserId?: string[];
  channel?: Channel[];
  tier?: Tier[];
  notVisitedDays?: number | null;
  archived?: boolean;
  format: ExportFormat;
  language?: Language;
  accountId?: string | null;
  visitStatus?: AccountVisitStatus[];
  /** Today's midnight with the user's UTC offset, from which days are counted. */
  dayStart?: string | null;
  userId?: string | null;
  status?: VisitStatus | null;
  flaggedOnly?: boolean;
  since?: string | null;
  before?: string | null;
};
export type ExportSalesApiResponse = unknown;
export type ExportSalesApiArg = {
  search?: string;
  marketId?: string[];
  distributorId?: string[];
  supplierId?: string[];
  ownerUserId?: string[];
  channel?: Channel[];
  tier?: Tier[];
  notVisitedDays?: number | null;
  archived?: boolean;
  format: ExportFormat;
  language?: Language;
  accountId?: string | null;
  visitStatus?: AccountVisitStatus[];
  /** Today's midnight with the user's UTC offset, from which days are counted. */
  dayStart?: string | null;
  startDate?: string | null;
  endDate?: string | null;
};
export type SearchCitiesApiResponse =
  /** status 200 Successful Response */ CityList;
export type SearchCitiesApiArg = {
  query: string;
};
export type ListImportsApiResponse =
  /** status 200 Successful Response */ PageImportJobListItem;
export type ListImportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateImportApiResponse =
  /** status 201 Successful Response */ ImportJobRead;
export type CreateImportApiArg = {
  "Idempotency-Key"?: string | null;
  bodyCreateImport: BodyCreateImport;
};
export type GetImportApiResponse =
  /** status 200 Successful Response */ ImportJobRead;
export type GetImportApiArg = {
  importId: string;
};
export type DiscardImportApiResponse = unknown;
export type DiscardImportApiArg = {
  importId: string;
  "Idempotency-Key"?: string | null;
};
export type ListImportValuesApiResponse =
  /** status 200 Successful Response */ ColumnValues;
export type ListImportValuesApiArg = {
  importId: string;
  field: ChoiceField;
  columnIndex: number;
};
export type SelectImportSheetApiResponse =
  /** status 200 Successful Response */ ImportJobRead;
export type SelectImportSheetApiArg = {
  importId: string;
  "Idempotency-Key"?: string | null;
  sheetSelection: SheetSelection;
};
export type PreviewImportApiResponse =
  /** status 200 Successful Response */ ImportJobRead;
export type PreviewImportApiArg = {
  importId: string;
  "Idempotency-Key"?: string | null;
  importSettings: ImportSettings;
};
export type StartImportApiResponse =
  /** status 200 Successful Response */ ImportJobRead;
export type StartImportApiArg = {
  importId: string;
  "Idempotency-Key"?: string | null;
};
export type UndoImportApiResponse =
  /** status 200 Successful Response */ ImportJobRead;
export type UndoImportApiArg = {
  importId: string;
  "Idempotency-Key"?: string | null;
};
export type DownloadImportIssuesApiResponse = unknown;
export type DownloadImportIssuesApiArg = {
  importId: string;
};
export type ListInsightsApiResponse =
  /** status 200 Successful Response */ PageInsightRead;
export type ListInsightsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: InsightStatus;
  accountId?: string | null;
  marketId?: string | null;
  ownerUserId?: string | null;
  code?: InsightCode | null;
};
export type CountInsightsApiResponse =
  /** status 200 Successful Response */ InsightCounts;
export type CountInsightsApiArg = {
  status?: InsightStatus;
  accountId?: string | null;
  marketId?: string | null;
  ownerUserId?: string | null;
};
export type UpdateInsightApiResponse =
  /** status 200 Successful Response */ InsightRead;
export type UpdateInsightApiArg = {
  insightId: string;
  insightUpdate: InsightUpdate;
};
export type CreateEvidencePhotoApiResponse =
  /** status 201 Successful Response */ EvidencePhotoRead;
export type CreateEvidencePhotoApiArg = {
  "Idempotency-Key"?: string | null;
  evidencePhotoCreate: EvidencePhotoCreate;
};
export type GetEvidencePhotoImageApiResponse =
  /** status 200 The file's content */ Blob;
export type GetEvidencePhotoImageApiArg = {
  photoId: string;
  variant?: ImageVariant;
};
export type ListNotesApiResponse =
  /** status 200 Successful Response */ PageNoteRead;
export type ListNotesApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
  visitId?: string | null;
};
export type CreateNoteApiResponse =
  /** status 201 Successful Response */ NoteRead;
export type CreateNoteApiArg = {
  "Idempotency-Key"?: string | null;
  noteCreate: NoteCreate;
};
export type UpdateNoteApiResponse =
  /** status 200 Successful Response */ NoteRead;
export type UpdateNoteApiArg = {
  noteId: string;
  "Idempotency-Key"?: string | null;
  noteUpdate: NoteUpdate;
};
export type DeleteNoteApiResponse = unknown;
export type DeleteNoteApiArg = {
  noteId: string;
  "Idempotency-Key"?: string | null;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationRead;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
  type?: NotificationType[];
  unreadOnly?: boolean;
  since?: string | null;
  before?: string | null;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  "Idempotency-Key"?: string | null;
  notificationSelection: NotificationSelection;
};
export type ListObjectivesApiResponse =
  /** status 200 Successful Response */ PageObjectiveRead;
export type ListObjectivesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateObjectiveApiResponse =
  /** status 201 Successful Response */ ObjectiveRead;
export type CreateObjectiveApiArg = {
  "Idempotency-Key"?: string | null;
  objectiveCreate: ObjectiveCreate;
};
export type UpdateObjectiveApiResponse =
  /** status 200 Successful Response */ ObjectiveRead;
export type UpdateObjectiveApiArg = {
  objectiveId: string;
  "Idempotency-Key"?: string | null;
  objectiveUpdate: ObjectiveUpdate;
};
export type DeleteObjectiveApiResponse = unknown;
export type DeleteObjectiveApiArg = {
  objectiveId: string;
  "Idempotency-Key"?: string | null;
};
export type ListObjectiveProgressApiResponse =
  /** status 200 Successful Response */ ObjectiveProgressList;
export type ListObjectiveProgressApiArg = {
  minEndDate?: string | null;
};
export type ListOwnerProgressApiResponse =
  /** status 200 Successful Response */ OwnerProgressList;
export type ListOwnerProgressApiArg = {
  objectiveId: string;
};
export type ListAccountProgressApiResponse =
  /** status 200 Successful Response */ PageAccountProgress;
export type ListAccountProgressApiArg = {
  objectiveId: string;
  cursor?: string | null;
  limit?: number;
  ownerUserId?: string | null;
  status?: ("open" | "done" | "failed") | null;
};
export type ListObjectiveExecutionsApiResponse =
  /** status 200 Successful Response */ PageObjectiveExecutionRead;
export type ListObjectiveExecutionsApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
  visitId?: string | null;
  callId?: string | null;
  objectiveId?: string | null;
};
export type CreateObjectiveExecutionApiResponse =
  /** status 201 Successful Response */ ObjectiveExecutionRead;
export type CreateObjectiveExecutionApiArg = {
  "Idempotency-Key"?: string | null;
  objectiveExecutionCreate: ObjectiveExecutionCreate;
};
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthRead;
export type GetHealthApiArg = void;
export type GetConfigApiResponse =
  /** status 200 Successful Response */ AppConfigRead;
export type GetConfigApiArg = void;
export type ListMarketsApiResponse =
  /** status 200 Successful Response */ PageMarketRead;
export type ListMarketsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateMarketApiResponse =
  /** status 201 Successful Response */ MarketRead;
export type CreateMarketApiArg = {
  "Idempotency-Key"?: string | null;
  marketCreate: MarketCreate;
};
export type UpdateMarketApiResponse =
  /** status 200 Successful Response */ MarketRead;
export type UpdateMarketApiArg = {
  marketId: string;
  "Idempotency-Key"?: string | null;
  marketUpdate: MarketUpdate;
};
export type UpdateOrgApiResponse =
  /** status 200 Successful Response */ OrgRead;
export type UpdateOrgApiArg = {
  "Idempotency-Key"?: string | null;
  orgUpdate: OrgUpdate;
};
export type ListTimeZonesApiResponse =
  /** status 200 Successful Response */ string[];
export type ListTimeZonesApiArg = void;
export type ListPlannedVisitsApiResponse =
  /** status 200 Successful Response */ PagePlannedVisitRead;
export type ListPlannedVisitsApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate: string;
  /** Inclusive. */
  endDate: string;
};
export type ListDayNotesApiResponse =
  /** status 200 Successful Response */ PageDayNoteRead;
export type ListDayNotesApiArg = {
  cursor?: string | null;
  limit?: number;
  startDate: string;
  /** Inclusive. */
  endDate: string;
};
export type AddStopApiResponse = unknown;
export type AddStopApiArg = {
  date: string;
  "Idempotency-Key"?: string | null;
  plannedVisitCreate: PlannedVisitCreate;
};
export type UpdateStopApiResponse = unknown;
export type UpdateStopApiArg = {
  date: string;
  accountId: string;
  "Idempotency-Key"?: string | null;
  plannedVisitUpdate: PlannedVisitUpdate;
};
export type RemoveStopApiResponse = unknown;
export type RemoveStopApiArg = {
  date: string;
  accountId: string;
  "Idempotency-Key"?: string | null;
};
export type ReorderDayApiResponse = unknown;
export type ReorderDayApiArg = {
  date: string;
  "Idempotency-Key"?: string | null;
  dayOrderUpdate: DayOrderUpdate;
};
export type SaveDayNoteApiResponse = unknown;
export type SaveDayNoteApiArg = {
  date: string;
  "Idempotency-Key"?: string | null;
  dayNoteUpdate: DayNoteUpdate;
};
export type GetAccountSalesApiResponse =
  /** status 200 Successful Response */ AccountSales;
export type GetAccountSalesApiArg = {
  accountId: string;
};
export type ListSavedFiltersApiResponse =
  /** status 200 Successful Response */ PageSavedFilterRead;
export type ListSavedFiltersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSavedFilterApiResponse =
  /** status 201 Successful Response */ SavedFilterRead;
export type CreateSavedFilterApiArg = {
  "Idempotency-Key"?: string | null;
  savedFilterCreate: SavedFilterCreate;
};
export type DeleteSavedFilterApiResponse = unknown;
export type DeleteSavedFilterApiArg = {
  filterId: string;
  "Idempotency-Key"?: string | null;
};
export type ListPhotosApiResponse =
  /** status 200 Successful Response */ PageShelfPhotoRead;
export type ListPhotosApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
  visitId?: string | null;
};
export type CreatePhotoApiResponse =
  /** status 201 Successful Response */ ShelfPhotoRead;
export type CreatePhotoApiArg = {
  "Idempotency-Key"?: string | null;
  shelfPhotoCreate: ShelfPhotoCreate;
};
export type GetPhotoApiResponse =
  /** status 200 Successful Response */ ShelfPhotoRead;
export type GetPhotoApiArg = {
  photoId: string;
};
export type CorrectPhotoApiResponse =
  /** status 200 Successful Response */ ShelfPhotoRead;
export type CorrectPhotoApiArg = {
  photoId: string;
  "Idempotency-Key"?: string | null;
  shelfPhotoCorrection: ShelfPhotoCorrection;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  photoId: string;
  "Idempotency-Key"?: string | null;
};
export type GetPhotoImageApiResponse =
  /** status 200 The file's content */ Blob;
export type GetPhotoImageApiArg = {
  photoId: string;
  variant?: ImageVariant;
};
export type RestartPhotoAnalysisApiResponse =
  /** status 202 Successful Response */ ShelfPhotoRead;
export type RestartPhotoAnalysisApiArg = {
  photoId: string;
  "Idempotency-Key"?: string | null;
};
export type ListProductReferencesApiResponse =
  /** status 200 Successful Response */ PageProductReferenceRead;
export type ListProductReferencesApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Omit it to list brands outside the catalogue. */
  productId?: string | null;
};
export type CreatePackShotApiResponse =
  /** status 201 Successful Response */ ProductReferenceRead;
export type CreatePackShotApiArg = {
  "Idempotency-Key"?: string | null;
  packShotCreate: PackShotCreate;
};
export type GetProductReferenceImageApiResponse =
  /** status 200 The file's content */ Blob;
export type GetProductReferenceImageApiArg = {
  referenceId: string;
};
export type DeleteProductReferenceApiResponse = unknown;
export type DeleteProductReferenceApiArg = {
  referenceId: string;
};
export type ListSurveysApiResponse =
  /** status 200 Successful Response */ PageSurveyRead;
export type ListSurveysApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSurveyApiResponse =
  /** status 201 Successful Response */ SurveyRead;
export type CreateSurveyApiArg = {
  "Idempotency-Key"?: string | null;
  surveyCreate: SurveyCreate;
};
export type UpdateSurveyApiResponse =
  /** status 200 Successful Response */ SurveyRead;
export type UpdateSurveyApiArg = {
  surveyId: string;
  "Idempotency-Key"?: string | null;
  surveyUpdate: SurveyUpdate;
};
export type DeleteSurveyApiResponse = unknown;
export type DeleteSurveyApiArg = {
  surveyId: string;
  "Idempotency-Key"?: string | null;
};
export type GetSurveyReportApiResponse =
  /** status 200 Successful Response */ SurveyReport;
export type GetSurveyReportApiArg = {
  surveyId: string;
  marketId?: string | null;
  startDate?: string | null;
  endDate?: string | null;
};
export type ExportSurveyResponsesApiResponse = unknown;
export type ExportSurveyResponsesApiArg = {
  surveyId: string;
  marketId?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  format: ExportFormat;
  language?: Language;
};
export type ListSurveyResponsesApiResponse =
  /** status 200 Successful Response */ PageSurveyResponseRead;
export type ListSurveyResponsesApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
  visitId?: string | null;
  callId?: string | null;
  surveyId?: string | null;
};
export type CreateSurveyResponseApiResponse =
  /** status 201 Successful Response */ SurveyResponseRead;
export type CreateSurveyResponseApiArg = {
  "Idempotency-Key"?: string | null;
  surveyResponseCreate: SurveyResponseCreate;
};
export type ListChangesApiResponse =
  /** status 200 Successful Response */ ChangesPage;
export type ListChangesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetMeApiResponse =
  /** status 200 Successful Response */ ProfileRead;
export type GetMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateMeApiArg = {
  "Idempotency-Key"?: string | null;
  profileUpdate: ProfileUpdate;
};
export type ListUsersApiResponse =
  /** status 200 Successful Response */ PageUserRead;
export type ListUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type InviteUserApiResponse =
  /** status 201 Successful Response */ UserRead;
export type InviteUserApiArg = {
  "Idempotency-Key"?: string | null;
  userInvitation: UserInvitation;
};
export type UpdateUserApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateUserApiArg = {
  userId: string;
  "Idempotency-Key"?: string | null;
  userUpdate: UserUpdate;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  userId: string;
  "Idempotency-Key"?: string | null;
};
export type TransferAccountsApiResponse = unknown;
export type TransferAccountsApiArg = {
  userId: string;
  "Idempotency-Key"?: string | null;
  accountTransfer: AccountTransfer;
};
export type AssignAccountsApiResponse = unknown;
export type AssignAccountsApiArg = {
  marketId: string;
  "Idempotency-Key"?: string | null;
  accountTransfer: AccountTransfer;
};
export type ListVisitsApiResponse =
  /** status 200 Successful Response */ PageVisitRead;
export type ListVisitsApiArg = {
  cursor?: string | null;
  limit?: number;
  accountId?: string | null;
  userId?: string | null;
  marketId?: string | null;
  status?: VisitStatus | null;
  flaggedOnly?: boolean;
  since?: string | null;
  before?: string | null;
};
export type CreateVisitApiResponse =
  /** status 201 Successful Response */ VisitRead;
export type CreateVisitApiArg = {
  "Idempotency-Key"?: string | null;
  visitCreate: VisitCreate;
};
export type GetVisitApiResponse =
  /** status 200 Successful Response */ VisitRead;
export type GetVisitApiArg = {
  visitId: string;
};
export type UpdateVisitApiResponse =
  /** status 200 Successful Response */ VisitRead;
export type UpdateVisitApiArg = {
  visitId: string;
  "Idempotency-Key"?: string | null;
  visitUpdate: VisitUpdate;
};
export type TranscribeRecordingApiResponse =
  /** status 200 Successful Response */ TranscriptionRead;
export type TranscribeRecordingApiArg = {
  transcriptionCreate: TranscriptionCreate;
};
export type Channel = "on_premise" | "off_premise";
export type Tier = "A" | "B" | "C";
export type LocationPrecision =
  "exact" | "address" | "postal_code" | "city" | "market";
export type AccountRead = {
  id: string;
  name: string;
  channel: Channel;
  tier: Tier;
  address: string;
  lat: number;
  lng: number;
  locationPrecision: LocationPrecision;
  marketId: string;
  distributorIds: string[];
  supplierIds: string[];
  ownerUserId: string | null;
  lastVisitAt: string | null;
  archived: boolean;
  externalId: string | null;
  licenseNumber: string | null;
};
export type PageAccountRead = {
  items: AccountRead[];
  nextCursor: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  existingId?: string | null;
};
export type AccountSort = "name" | "distance" | "last_visit";
export type AccountCreate = {
  lat?: number | null;
  lng?: number | null;
  id?: string;
  name: string;
  channel: Channel;
  tier: Tier;
  address: string;
  marketId: string;
  distributorIds?: string[];
  /** If omitted, the creating rep. */
  ownerUserId?: string | null;
  externalId?: string | null;
  licenseNumber?: string | null;
};
export type AccountUpdate = {
  lat?: number | null;
  lng?: number | null;
  name?: string | null;
  channel?: Channel | null;
  tier?: Tier | null;
  address?: string | null;
  marketId?: string | null;
  distributorIds?: string[] | null;
  ownerUserId?: string | null;
  externalId?: string | null;
  licenseNumber?: string | null;
  archived?: boolean | null;
};
export type ContactRead = {
  id: string;
  accountId: string;
  name: string;
  title: string;
  phone: string | null;
  email: string | null;
};
export type PageContactRead = {
  items: ContactRead[];
  nextCursor: string | null;
};
export type ContactCreate = {
  id?: string;
  accountId: string;
  name: string;
  title?: string;
  phone?: string | null;
  email?: string | null;
};
export type ContactUpdate = {
  name?: string | null;
  title?: string | null;
  phone?: string | null;
  email?: string | null;
};
export type Role = "field" | "inside" | "executive";
export type UserStatus = "invited" | "active" | "suspended";
export type Language = "en" | "es";
export type UserRead = {
  id: string;
  orgId: string;
  email: string;
  name: string;
  role: Role;
  isAdmin: boolean;
  marketIds: string[];
  status: UserStatus;
  language: Language;
  lastActiveAt: string | null;
};
export type Currency =
  | "ARS"
  | "AUD"
  | "BRL"
  | "CAD"
  | "CHF"
  | "CLP"
  | "COP"
  | "DKK"
  | "DOP"
  | "EUR"
  | "GBP"
  | "HKD"
  | "INR"
  | "JPY"
  | "MXN"
  | "NOK"
  | "NZD"
  | "PEN"
  | "PLN"
  | "SEK"
  | "SGD"
  | "USD"
  | "UYU"
  | "ZAR";
export type OrgRead = {
  id: string;
  name: string;
  currency: Currency;
  sessionTimeoutMin: number;
  suspendAfterDays: number;
  minSupportedVersion: string;
  latestVersion: string;
  visitIntervalDaysA: number;
  visitIntervalDaysB: number;
  visitIntervalDaysC: number;
};
export type SignInRead = {
  user: UserRead;
  org: OrgRead;
  accessToken: string;
  /** Null for the web client, which gets a cookie. */
  refreshToken: string | null;
};
export type ClientType = "phone" | "web";
export type LoginRequest = {
  email: string;
  password: string;
  client?: ClientType;
};
export type TokensRead = {
  accessToken: string;
  /** Null for the web client, which gets a cookie. */
  refreshToken: string | null;
};
export type RefreshRequest = {
  userId: string;
  /** The web client sends a cookie. */
  refreshToken?: string | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  token: string;
  password: string;
  client?: ClientType;
};
export type InvitationAcceptance = {
  token: string;
  password: string;
  client?: ClientType;
  name?: string | null;
};
export type CallOutcome =
  "connected" | "order_placed" | "voicemail" | "no_answer";
export type PhoneCallRead = {
  id: string;
  accountId: string;
  userId: string;
  contactId: string | null;
  outcome: CallOutcome;
  calledAt: string;
  durationSeconds: number | null;
  note: string | null;
};
export type PagePhoneCallRead = {
  items: PhoneCallRead[];
  nextCursor: string | null;
};
export type PhoneCallCreate = {
  id?: string;
  accountId: string;
  /** Stored as null if the account no longer has this contact. */
  contactId?: string | null;
  outcome: CallOutcome;
  /** The capture time. */
  calledAt?: string;
  durationSeconds?: number | null;
  note?: string | null;
};
export type PhoneCallUpdate = {
  outcome?: CallOutcome | null;
  durationSeconds?: number | null;
  note?: string | null;
};
export type FollowUpRead = {
  id: string;
  accountId: string;
  userId: string;
  dueDate: string;
  text: string;
  completedAt: string | null;
};
export type PageFollowUpRead = {
  items: FollowUpRead[];
  nextCursor: string | null;
};
export type FollowUpCreate = {
  id?: string;
  accountId: string;
  dueDate: string;
  text?: string;
};
export type FollowUpUpdate = {
  dueDate?: string | null;
  text?: string | null;
  completedAt?: string | null;
};
export type SupplierRead = {
  id: string;
  name: string;
  active: boolean;
  isCompetitor: boolean;
};
export type PageSupplierRead = {
  items: SupplierRead[];
  nextCursor: string | null;
};
export type SupplierCreate = {
  name: string;
  isCompetitor?: boolean;
};
export type DistributorRead = {
  id: string;
  name: string;
  active: boolean;
};
export type PageDistributorRead = {
  items: DistributorRead[];
  nextCursor: string | null;
};
export type CompanyCreate = {
  name: string;
};
export type Category = "beer" | "wine" | "spirits" | "rtd" | "non_alc";
export type ProductRead = {
  id: string;
  supplierId: string;
  brand: string;
  name: string;
  category: Category;
  sizeMl: number;
  unitsPerCase: number;
  itemCode: string | null;
  active: boolean;
};
export type PageProductRead = {
  items: ProductRead[];
  nextCursor: string | null;
};
export type ProductCreate = {
  supplierId: string;
  brand: string;
  name: string;
  category: Category;
  sizeMl: number;
  unitsPerCase?: number;
  itemCode?: string | null;
};
export type SupplierUpdate = {
  name?: string | null;
  active?: boolean | null;
  isCompetitor?: boolean | null;
};
export type CompanyUpdate = {
  name?: string | null;
  active?: boolean | null;
};
export type ProductUpdate = {
  supplierId?: string | null;
  brand?: string | null;
  name?: string | null;
  category?: Category | null;
  sizeMl?: number | null;
  unitsPerCase?: number | null;
  itemCode?: string | null;
  active?: boolean | null;
};
export type BrandAssignment = {
  productIds: string[];
  brand: string;
};
export type DashboardEmbed = {
  url: string;
  path: string;
  expiresInSeconds: number;
};
export type ReportToken = {
  reportToken: string;
  currency: Currency;
};
export type ReportTokenRequest = {
  code: string;
};
export type Interval = "day" | "week" | "month";
export type ReportPeriod = {
  startDate: string;
  endDate: string;
  interval: Interval;
  salesThroughDate: string | null;
};
export type Dimension = "market" | "distributor" | "rep" | "account";
export type Group = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
};
export type OverviewFigures = {
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  visitCount: number;
  visitSeconds: number;
  flaggedVisitCount: number;
  plannedVisitCount: number;
  visitedAsPlannedCount: number;
  facings: number;
  totalFacings: number;
  previousFacings: number;
  previousTotalFacings: number;
  photographedAccountCount: number;
  cases: number;
  lastYearCases: number;
  amount: number;
  lastYearAmount: number;
  pointsOfDistribution: number;
  accountsBuying: number;
  lastYearAccountsBuying: number;
  newPlacements: number;
  lostPlacements: number;
  openActionCount: number;
};
export type OverviewFiguresRead = {
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  visitCount: number;
  visitSeconds: number;
  flaggedVisitCount: number;
  plannedVisitCount: number;
  visitedAsPlannedCount: number;
  facings: number;
  totalFacings: number;
  previousFacings: number;
  previousTotalFacings: number;
  photographedAccountCount: number;
  cases: number;
  lastYearCases: number;
  amount: number;
  lastYearAmount: number;
  pointsOfDistribution: number;
  accountsBuying: number;
  lastYearAccountsBuying: number;
  newPlacements: number;
  lostPlacements: number;
  openActionCount: number;
  objectivesDone: number | null;
  visitsToPlan: number | null;
  averageVisitSeconds: number | null;
  shareOfShelf: number | null;
  previousShareOfShelf: number | null;
};
export type RowOverviewFigures = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: OverviewFigures;
};
export type RowOverviewFiguresRead = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: OverviewFiguresRead;
};
export type SalesPoint = {
  startDate: string;
  endDate: string;
  cases: number;
  lastYearCases: number;
};
export type SupplierShelfShare = {
  name: string;
  isCompetitor: boolean;
  share: number;
  id: string;
};
export type OverviewReport = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: OverviewFigures;
  rows: RowOverviewFigures[];
  rowCount: number;
  salesTrend: SalesPoint[];
  suppliers: SupplierShelfShare[];
};
export type OverviewReportRead = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: OverviewFiguresRead;
  rows: RowOverviewFiguresRead[];
  rowCount: number;
  salesTrend: SalesPoint[];
  suppliers: SupplierShelfShare[];
};
export type ShelfSection =
  "spirits" | "wine" | "beer" | "cooler" | "display" | "back_bar";
export type CaseUnit = "nine_litre" | "beer_equivalent";
export type SalesFigures = {
  cases: number;
  lastYearCases: number;
  amount: number;
  lastYearAmount: number;
  pointsOfDistribution: number;
  accountsBuying: number;
  lastYearAccountsBuying: number;
  newPlacements: number;
  lostPlacements: number;
};
export type RowSalesFigures = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: SalesFigures;
};
export type BrandSales = {
  name: string;
  cases: number;
  lastYearCases: number;
};
export type AccountSalesRank = {
  name: string;
  cases: number;
  lastYearCases: number;
  id: string;
};
export type SalesReport = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: SalesFigures;
  rows: RowSalesFigures[];
  rowCount: number;
  salesTrend: SalesPoint[];
  topBrands: BrandSales[];
  decliningBrands: BrandSales[];
  topAccounts: AccountSalesRank[];
  decliningAccounts: AccountSalesRank[];
};
export type ShelfFigures = {
  facings: number;
  totalFacings: number;
  previousFacings: number;
  previousTotalFacings: number;
  photographedAccountCount: number;
};
export type ShelfFiguresRead = {
  facings: number;
  totalFacings: number;
  previousFacings: number;
  previousTotalFacings: number;
  photographedAccountCount: number;
  shareOfShelf: number | null;
  previousShareOfShelf: number | null;
};
export type RowShelfFigures = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: ShelfFigures;
};
export type RowShelfFiguresRead = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: ShelfFiguresRead;
};
export type SharePoint = {
  startDate: string;
  endDate: string;
  share: number | null;
};
export type BrandShelfShare = {
  name: string;
  isCompetitor: boolean;
  share: number;
};
export type AccountShelfRank = {
  id: string;
  name: string;
  facings: number;
  totalFacings: number;
};
export type ShelfReport = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: ShelfFigures;
  rows: RowShelfFigures[];
  rowCount: number;
  shareTrend: SharePoint[];
  suppliers: SupplierShelfShare[];
  brands: BrandShelfShare[];
  weakestAccounts: AccountShelfRank[];
};
export type ShelfReportRead = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: ShelfFiguresRead;
  rows: RowShelfFiguresRead[];
  rowCount: number;
  shareTrend: SharePoint[];
  suppliers: SupplierShelfShare[];
  brands: BrandShelfShare[];
  weakestAccounts: AccountShelfRank[];
};
export type ExecutionFigures = {
  coveredAccountCount: number;
  activeAccountCount: number;
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  surveyCount: number;
  presentationCount: number;
  presentationSeconds: number;
};
export type ExecutionFiguresRead = {
  coveredAccountCount: number;
  activeAccountCount: number;
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  surveyCount: number;
  presentationCount: number;
  presentationSeconds: number;
  coverage: number | null;
  objectivesDone: number | null;
};
export type RowExecutionFigures = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: ExecutionFigures;
};
export type RowExecutionFiguresRead = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: ExecutionFiguresRead;
};
export type ObjectiveRank = {
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  id: string;
  name: string;
};
export type ObjectiveRankRead = {
  doneObjectiveCount: number;
  eligibleObjectiveCount: number;
  id: string;
  name: string;
  objectivesDone: number | null;
};
export type UsageCount = {
  id: string;
  name: string;
  count: number;
};
export type ExecutionReport = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: ExecutionFigures;
  rows: RowExecutionFigures[];
  rowCount: number;
  objectives: ObjectiveRank[];
  surveys: UsageCount[];
  documents: UsageCount[];
};
export type ExecutionReportRead = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: ExecutionFiguresRead;
  rows: RowExecutionFiguresRead[];
  rowCount: number;
  objectives: ObjectiveRankRead[];
  surveys: UsageCount[];
  documents: UsageCount[];
};
export type TeamFigures = {
  coveredAccountCount: number;
  activeAccountCount: number;
  visitCount: number;
  visitSeconds: number;
  flaggedVisitCount: number;
  plannedVisitCount: number;
  visitedAsPlannedCount: number;
  callCount: number;
  callSeconds: number;
  doneActionCount: number;
};
export type TeamFiguresRead = {
  coveredAccountCount: number;
  activeAccountCount: number;
  visitCount: number;
  visitSeconds: number;
  flaggedVisitCount: number;
  plannedVisitCount: number;
  visitedAsPlannedCount: number;
  callCount: number;
  callSeconds: number;
  doneActionCount: number;
  coverage: number | null;
  visitsToPlan: number | null;
  averageVisitSeconds: number | null;
};
export type RowTeamFigures = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: TeamFigures;
};
export type RowTeamFiguresRead = {
  dimension: Dimension;
  id: string | null;
  name: string | null;
  figures: TeamFiguresRead;
};
export type VisitPoint = {
  startDate: string;
  endDate: string;
  visitCount: number;
  plannedVisitCount: number;
};
export type TeamReport = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: TeamFigures;
  rows: RowTeamFigures[];
  rowCount: number;
  visitTrend: VisitPoint[];
};
export type TeamReportRead = {
  period: ReportPeriod;
  breadcrumbs: Group[];
  groupBy: Dimension;
  totals: TeamFiguresRead;
  rows: RowTeamFiguresRead[];
  rowCount: number;
  visitTrend: VisitPoint[];
};
export type ReportName = "overview" | "sales" | "shelf" | "execution" | "team";
export type ExportFormat = "csv" | "xlsx";
export type DocumentKind = "pitchbook" | "sell_sheet" | "other";
export type DocumentRead = {
  id: string;
  title: string;
  kind: DocumentKind;
  contentType: string;
  sizeBytes: number;
  pageCount: number;
  supplierId: string | null;
  marketIds: string[];
  archived: boolean;
  createdAt: string;
};
export type DocumentCreate = {
  id?: string;
  title: string;
  kind: DocumentKind;
  supplierId?: string | null;
  /** Empty means every market. */
  marketIds?: string[];
  file: Blob;
};
export type PageDocumentRead = {
  items: DocumentRead[];
  nextCursor: string | null;
};
export type DocumentUpdate = {
  title?: string | null;
  kind?: DocumentKind | null;
  supplierId?: string | null;
  marketIds?: string[] | null;
};
export type PresentationLogRead = {
  id: string;
  documentId: string;
  visitId: string;
  accountId: string;
  userId: string;
  seconds: number;
  presentedAt: string;
};
export type PagePresentationLogRead = {
  items: PresentationLogRead[];
  nextCursor: string | null;
};
export type PresentationLogCreate = {
  id?: string;
  documentId: string;
  visitId: string;
  seconds: number;
  /** The start time. */
  presentedAt?: string;
};
export type AccountVisitStatus =
  "planned" | "recent" | "due" | "overdue" | "never";
export type VisitStatus = "open" | "completed" | "abandoned";
export type CityRead = {
  name: string;
  /** A state code such as IA, or empty. */
  region: string;
  /** The ISO 3166-1 alpha-2 code. */
  country: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type CityList = {
  items: CityRead[];
};
export type ImportKind = "accounts" | "products" | "sales";
export type ImportStatus =
  | "reading"
  | "draft"
  | "previewing"
  | "previewed"
  | "importing"
  | "done"
  | "undoing"
  | "undone"
  | "failed";
export type RowCounts = {
  acceptedRowCount: number;
  rejectedRowCount: number;
};
export type ImportJobListItem = {
  id: string;
  kind: ImportKind;
  status: ImportStatus;
  fileName: string;
  userId: string;
  createdAt: string;
  summary: RowCounts | null;
};
export type PageImportJobListItem = {
  items: ImportJobListItem[];
  nextCursor: string | null;
};
export type ColumnProfile = {
  header: string | null;
  sampleValues: string[];
};
export type ImportField =
  | "name"
  | "legalName"
  | "externalId"
  | "licenseNumber"
  | "address"
  | "streetNumber"
  | "streetDirection"
  | "streetType"
  | "addressLine2"
  | "addressLine3"
  | "city"
  | "region"
  | "postalCode"
  | "country"
  | "lat"
  | "lng"
  | "location"
  | "channel"
  | "tier"
  | "market"
  | "distributor"
  | "owner"
  | "contactName"
  | "contactTitle"
  | "phone"
  | "email"
  | "itemCode"
  | "productName"
  | "brand"
  | "supplier"
  | "category"
  | "sizeMl"
  | "unitsPerCase"
  | "date"
  | "lineId"
  | "invoiceNumber"
  | "accountExternalId"
  | "accountName"
  | "unitCount"
  | "caseCount"
  | "amount"
  | "unitPrice";
export type FileProfile = {
  rowCount: number;
  columns: ColumnProfile[];
  sheetNames: string[];
  isMappingRemembered: boolean;
  fields: ImportField[];
  requiredFieldGroups: ImportField[][];
};
export type ImportDefaults = {
  marketId: string | null;
  /** An account with a known position gets the active market with the nearest center, and marketId applies to the others. */
  usesNearestMarket?: boolean;
  distributorId: string | null;
  supplierId: string | null;
  channel: Channel;
  tier: Tier;
  category: Category;
  sizeMl: number;
  unitsPerCase: number;
};
export type ChoiceField =
  "channel" | "tier" | "market" | "distributor" | "owner" | "category";
export type ValueMapping = {
  field: ChoiceField;
  value: string;
  /** An id or enum value; null: the default. */
  target: string | null;
};
export type DateOrder = "month_first" | "day_first";
export type DecimalMark = "point" | "comma";
export type ImportSettings = {
  columnFields: (ImportField | null)[];
  defaults: ImportDefaults;
  valueMappings: ValueMapping[];
  /** For sales: unknown accounts and products. */
  createsMissingRecords: boolean;
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
};
export type RecordCounts = {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
};
export type SalesTotals = {
  newLineCount: number;
  existingLineCount: number;
  unitCount: number;
  amountCents: number;
  firstDate: string | null;
  lastDate: string | null;
};
export type SampleRow = {
  rowNumber: number;
  title: string;
  detail: string;
  saleDate: string | null;
  unitCount: number | null;
  amountCents: number | null;
};
export type IssueCode =
  | "missing_value"
  | "invalid_value"
  | "invalid_date"
  | "invalid_number"
  | "invalid_count"
  | "invalid_code"
  | "invalid_length"
  | "surplus_cells"
  | "totals_row"
  | "repeated_header"
  | "repeated_line"
  | "conflicting_id"
  | "conflicting_line"
  | "duplicate_account"
  | "unmatched_account"
  | "unmatched_product"
  | "unknown_case_size";
export type IssueRead = {
  rowNumber: number;
  code: IssueCode;
  field: ImportField | null;
  value: string;
  isRejected: boolean;
};
export type ImportSummary = {
  acceptedRowCount: number;
  rejectedRowCount: number;
  /** Accepted rows that repeat an earlier row's record. */
  mergedRowCount: number;
  warningCount: number;
  accounts: RecordCounts;
  contacts: RecordCounts;
  products: RecordCounts;
  suppliers: RecordCounts;
  sales: SalesTotals | null;
  sampleRows: SampleRow[];
  issues: IssueRead[];
};
export type UndoSummary = {
  removedLineCount: number;
  keptLineCount: number;
  removedRecordCount: number;
  keptRecordCount: number;
  revertedRecordCount: number;
};
export type ImportProblem = {
  code: string;
  message: string;
  rowNumber: number | null;
  question: ("dateOrder" | "decimalMark") | null;
  example: string | null;
};
export type ImportJobRead = {
  id: string;
  kind: ImportKind;
  status: ImportStatus;
  fileName: string;
  sheetName: string | null;
  userId: string;
  createdAt: string;
  finishedAt: string | null;
  progress: number;
  profile: FileProfile | null;
  settings: ImportSettings | null;
  summary: ImportSummary | null;
  undoSummary: UndoSummary | null;
  problem: ImportProblem | null;
};
export type BodyCreateImport = {
  kind: ImportKind;
  file: Blob;
};
export type ColumnValue = {
  value: string;
  rowCount: number;
  suggestedTarget: string | null;
};
export type ColumnValues = {
  items: ColumnValue[];
};
export type SheetSelection = {
  sheetName: string;
};
export type InsightCode =
  | "lapse_risk"
  | "reorder_late"
  | "new_placement"
  | "lost_placement"
  | "shelf_share_falling"
  | "visit_overdue"
  | "objective_ending";
export type LapseRiskFacts = {
  intervalDays: number;
  idleDays: number;
  lastOrderDate: string;
  salesThroughDate: string;
  code: "lapse_risk";
  risk: number;
  monthlyCases: number;
};
export type LostPlacementFacts = {
  intervalDays: number;
  idleDays: number;
  lastOrderDate: string;
  salesThroughDate: string;
  productId: string;
  productName: string;
  code: "lost_placement";
  monthlyCases: number;
};
export type NewPlacementFacts = {
  code: "new_placement";
  productId: string;
  productName: string;
  peerCount: number;
  peerBuyerCount: number;
  monthlyCases: number;
};
export type ObjectiveEndingFacts = {
  code: "objective_ending";
  objectiveId: string;
  objectiveTitle: string;
  endDate: string;
};
export type ReorderLateFacts = {
  intervalDays: number;
  idleDays: number;
  lastOrderDate: string;
  salesThroughDate: string;
  productId: string;
  productName: string;
  code: "reorder_late";
  lastOrderCases: number;
};
export type ShelfShareFallingFacts = {
  code: "shelf_share_falling";
  photoId: string;
  brand: string;
  facings: number;
  previousFacings: number;
  share: number;
  previousShare: number;
  previousDate: string;
};
export type VisitOverdueFacts = {
  code: "visit_overdue";
  tier: string;
  intervalDays: number;
  idleDays: number;
  lastVisitDate: string;
};
export type InsightStatus = "new" | "dismissed" | "done";
export type InsightRead = {
  id: string;
  accountId: string;
  userId: string | null;
  code: InsightCode;
  params:
    | ({
        code: "lapse_risk";
      } & LapseRiskFacts)
    | ({
        code: "lost_placement";
      } & LostPlacementFacts)
    | ({
        code: "new_placement";
      } & NewPlacementFacts)
    | ({
        code: "objective_ending";
      } & ObjectiveEndingFacts)
    | ({
        code: "reorder_late";
      } & ReorderLateFacts)
    | ({
        code: "shelf_share_falling";
      } & ShelfShareFallingFacts)
    | ({
        code: "visit_overdue";
      } & VisitOverdueFacts);
  action: string;
  reason: string;
  score: number;
  status: InsightStatus;
  createdAt: string;
  resolvedAt: string | null;
};
export type PageInsightRead = {
  items: InsightRead[];
  nextCursor: string | null;
};
export type InsightCount = {
  code: InsightCode;
  count: number;
};
export type InsightCounts = {
  items: InsightCount[];
};
export type InsightUpdate = {
  status: InsightStatus;
};
export type EvidencePhotoRead = {
  id: string;
  accountId: string;
  userId: string;
  width: number;
  height: number;
  createdAt: string;
};
export type EvidencePhotoCreate = {
  id?: string;
  accountId: string;
  file: Blob;
};
export type ImageVariant = "full" | "thumbnail";
export type NoteSource = "typed" | "voice";
export type NoteRead = {
  id: string;
  accountId: string;
  visitId: string | null;
  userId: string;
  text: string;
  source: NoteSource;
  createdAt: string;
};
export type PageNoteRead = {
  items: NoteRead[];
  nextCursor: string | null;
};
export type NoteCreate = {
  id?: string;
  accountId: string;
  visitId?: string | null;
  text: string;
  source?: NoteSource;
  /** The capture time. */
  createdAt?: string;
};
export type NoteUpdate = {
  text?: string | null;
  source?: NoteSource | null;
};
export type NotificationType =
  "objective" | "visit" | "insight" | "system" | "document";
export type SubjectType =
  | "account"
  | "visit"
  | "objective"
  | "survey"
  | "document"
  | "insight"
  | "import"
  | "photo"
  | "user";
export type NotificationRead = {
  id: string;
  userId: string;
  type: NotificationType;
  code: string;
  params: {
    [key: string]: string | number | number;
  };
  title: string;
  body: string;
  subjectType: SubjectType | null;
  subjectId: string | null;
  read: boolean;
  createdAt: string;
};
export type PageNotificationRead = {
  items: NotificationRead[];
  nextCursor: string | null;
};
export type NotificationSelection = {
  ids: string[];
};
export type EvidenceType = "photo" | "yes_no" | "number";
export type ObjectiveRead = {
  id: string;
  title: string;
  description: string;
  supplierId: string | null;
  marketIds: string[];
  evidence: EvidenceType;
  target: number | null;
  startDate: string;
  endDate: string;
};
export type PageObjectiveRead = {
  items: ObjectiveRead[];
  nextCursor: string | null;
};
export type ObjectiveCreate = {
  id?: string;
  title: string;
  description?: string;
  supplierId?: string | null;
  /** Empty means every market. */
  marketIds?: string[];
  evidence: EvidenceType;
  /** The number to reach at one account; for number evidence only. */
  target?: number | null;
  startDate: string;
  /** Inclusive, in each market's time zone. */
  endDate: string;
};
export type ObjectiveUpdate = {
  title?: string | null;
  description?: string | null;
  supplierId?: string | null;
  marketIds?: string[] | null;
  target?: number | null;
  startDate?: string | null;
  endDate?: string | null;
};
export type ObjectiveProgress = {
  accountCount: number;
  doneCount: number;
  failedCount: number;
  objectiveId: string;
};
export type ObjectiveProgressList = {
  items: ObjectiveProgress[];
};
export type OwnerProgress = {
  accountCount: number;
  doneCount: number;
  failedCount: number;
  ownerUserId: string | null;
};
export type OwnerProgressList = {
  items: OwnerProgress[];
};
export type ExecutionStatus = "done" | "failed";
export type ObjectiveExecutionRead = {
  id: string;
  accountId: string;
  userId: string;
  visitId: string | null;
  callId: string | null;
  objectiveId: string;
  status: ExecutionStatus;
  value: string | null;
  photoId: string | null;
  reason: string | null;
  executedAt: string;
};
export type AccountProgress = {
  id: string;
  name: string;
  ownerUserId: string | null;
  execution: ObjectiveExecutionRead | null;
};
export type PageAccountProgress = {
  items: AccountProgress[];
  nextCursor: string | null;
};
export type PageObjectiveExecutionRead = {
  items: ObjectiveExecutionRead[];
  nextCursor: string | null;
};
export type ObjectiveExecutionCreate = {
  id?: string;
  accountId: string;
  visitId?: string | null;
  callId?: string | null;
  objectiveId: string;
  status: ExecutionStatus;
  /** `yes` or `no`, or a decimal number. */
  value?: string | null;
  photoId?: string | null;
  /** Required when failed. */
  reason?: string | null;
  /** The capture time. */
  executedAt?: string;
};
export type HealthRead = {
  status: "ok";
};
export type AppConfigRead = {
  minSupportedVersion: string;
  latestVersion: string;
  iosStoreUrl: string | null;
  androidStoreUrl: string | null;
};
export type MarketRead = {
  id: string;
  name: string;
  active: boolean;
  timeZone: string;
  centerLat: number;
  centerLng: number;
};
export type PageMarketRead = {
  items: MarketRead[];
  nextCursor: string | null;
};
export type MarketCreate = {
  name: string;
  timeZone: string;
  centerLat: number;
  centerLng: number;
};
export type MarketUpdate = {
  name?: string | null;
  active?: boolean | null;
  timeZone?: string | null;
  centerLat?: number | null;
  centerLng?: number | null;
};
export type OrgUpdate = {
  name?: string | null;
  /** Converts no amount. */
  currency?: Currency | null;
  sessionTimeoutMin?: number | null;
  /** 0 is off. */
  suspendAfterDays?: number | null;
  minSupportedVersion?: string | null;
  latestVersion?: string | null;
  visitIntervalDaysA?: number | null;
  visitIntervalDaysB?: number | null;
  visitIntervalDaysC?: number | null;
};
export type PlannedVisitRead = {
  id: string;
  userId: string;
  accountId: string;
  date: string;
  order: number;
  note: string | null;
};
export type PagePlannedVisitRead = {
  items: PlannedVisitRead[];
  nextCursor: string | null;
};
export type DayNoteRead = {
  id: string;
  userId: string;
  date: string;
  text: string;
};
export type PageDayNoteRead = {
  items: DayNoteRead[];
  nextCursor: string | null;
};
export type PlannedVisitCreate = {
  id?: string;
  accountId: string;
  note?: string | null;
};
export type PlannedVisitUpdate = {
  /** Moves the stop to that day's end. */
  date?: string | null;
  note?: string | null;
};
export type DayOrderUpdate = {
  /** Accounts without a stop are ignored; unlisted stops follow the listed ones. */
  accountIds: string[];
};
export type DayNoteUpdate = {
  /** Used if the day has no note yet. */
  id?: string;
  /** An empty text deletes the note. */
  text: string;
};
export type PeriodSales = {
  dayCount: number;
  cases: number;
  lastYearCases: number;
  amount: number;
  lastYearAmount: number;
  productCount: number;
};
export type MonthSales = {
  /** The first day of the month. */
  month: string;
  cases: number;
  lastYearCases: number;
};
export type PlacementChange = "new" | "lost";
export type ProductSales = {
  productId: string;
  productName: string;
  /** Net cases in the 12 months of `months`. */
  cases: number;
  lastOrderDate: string;
  lastOrderCases: number;
  /** Null with fewer than three orders. */
  intervalDays: number | null;
  isLate: boolean;
  placementChange: PlacementChange | null;
};
export type SalesSummary = {
  salesThroughDate: string;
  recent: PeriodSales;
  months: MonthSales[];
  products: ProductSales[];
};
export type AccountSales = {
  /** Null when the account has no sales lines. */
  summary: SalesSummary | null;
};
export type SavedFilterKind = "accounts" | "dashboard";
export type SavedFilterRead = {
  id: string;
  kind: SavedFilterKind;
  name: string;
  criteria: {
    [key: string]: string | number | boolean | string[] | null;
  };
};
export type PageSavedFilterRead = {
  items: SavedFilterRead[];
  nextCursor: string | null;
};
export type SavedFilterCreate = {
  id?: string;
  kind: SavedFilterKind;
  name: string;
  criteria: {
    [key: string]: string | number | boolean | string[] | null;
  };
};
export type PhotoStatus = "uploading" | "analysing" | "done" | "failed";
export type DetectionRead = {
  id: string;
  productId: string | null;
  brand: string;
  facings: number;
  box: number[] | null;
  facingBoxes: number[][];
  confidence: number;
  corrected: boolean;
  isConfirmed: boolean;
  lookAlikeGroup: number | null;
};
export type ShelfPhotoRead = {
  id: string;
  visitId: string;
  accountId: string;
  userId: string;
  section: ShelfSection;
  status: PhotoStatus;
  takenAt: string;
  width: number;
  height: number;
  detections: DetectionRead[];
};
export type PageShelfPhotoRead = {
  items: ShelfPhotoRead[];
  nextCursor: string | null;
};
export type ShelfPhotoCreate = {
  id?: string;
  visitId: string;
  section: ShelfSection;
  takenAt: string;
  file: Blob;
};
export type DetectionCorrection = {
  id: string;
  productId: string | null;
  brand: string;
  facings: number;
  facingBoxes: number[][];
  isConfirmed: boolean;
};
export type ShelfPhotoCorrection = {
  detections: DetectionCorrection[];
};
export type ReferenceSource = "pack_shot" | "confirmed_crop";
export type ProductReferenceRead = {
  id: string;
  productId: string | null;
  brand: string;
  source: ReferenceSource;
  createdAt: string;
};
export type PageProductReferenceRead = {
  items: ProductReferenceRead[];
  nextCursor: string | null;
};
export type PackShotCreate = {
  id?: string;
  productId: string;
  file: Blob;
};
export type QuestionType =
  "single_choice" | "multi_choice" | "number" | "text" | "photo";
export type Question = {
  id: string;
  type: QuestionType;
  text: string;
  options: string[];
  required: boolean;
};
export type SurveyVersionRead = {
  version: number;
  questions: Question[];
};
export type SurveyRead = {
  id: string;
  title: string;
  marketIds: string[];
  questions: Question[];
  version: number;
  active: boolean;
  repeatIntervalDays: number | null;
  /** Every version, oldest first. */
  versions: SurveyVersionRead[];
};
export type PageSurveyRead = {
  items: SurveyRead[];
  nextCursor: string | null;
};
export type QuestionInput = {
  /** Keep it across edits, so that the report merges them. */
  id?: string;
  type: QuestionType;
  text: string;
  options?: string[];
  required?: boolean;
};
export type SurveyCreate = {
  id?: string;
  title: string;
  /** Empty means every market. */
  marketIds?: string[];
  questions: QuestionInput[];
  active?: boolean;
  repeatIntervalDays?: number | null;
};
export type SurveyUpdate = {
  title?: string | null;
  marketIds?: string[] | null;
  questions?: QuestionInput[] | null;
  active?: boolean | null;
  repeatIntervalDays?: number | null;
};
export type OptionCount = {
  option: string;
  count: number;
};
export type NumberSummary = {
  minimum: number;
  median: number;
  mean: number;
  maximum: number;
};
export type RecentAnswer = {
  responseId: string;
  accountId: string;
  accountName: string;
  submittedAt: string;
  /** The text, or the photo's id. */
  value: string;
};
export type QuestionBreakdown = {
  question: Question;
  /** The question is not in the current version. */
  isRemoved: boolean;
  answerCount: number;
  optionCounts: OptionCount[];
  numberSummary: NumberSummary | null;
  recentAnswers: RecentAnswer[];
};
export type SurveyReport = {
  responseCount: number;
  repCount: number;
  /** Accounts with a matching response. */
  accountCount: number;
  /** Active accounts in the survey's markets. */
  eligibleAccountCount: number;
  lastSubmittedAt: string | null;
  questions: QuestionBreakdown[];
};
export type ResponseStatus = "draft" | "submitted";
export type SurveyResponseRead = {
  id: string;
  accountId: string;
  userId: string;
  visitId: string | null;
  callId: string | null;
  surveyId: string;
  surveyVersion: number;
  status: ResponseStatus;
  answers: {
    [key: string]: string | number | string[];
  };
  submittedAt: string;
};
export type PageSurveyResponseRead = {
  items: SurveyResponseRead[];
  nextCursor: string | null;
};
export type SurveyResponseCreate = {
  id?: string;
  accountId: string;
  visitId?: string | null;
  callId?: string | null;
  surveyId: string;
  /** The version that was answered. */
  surveyVersion: number;
  /** A draft may lack required answers, and only its author reads it. */
  status?: ResponseStatus;
  /** By question id. A blank answer is dropped. */
  answers: {
    [key: string]: string | number | string[];
  };
  /** The capture time. */
  submittedAt?: string;
};
export type VisitRead = {
  id: string;
  accountId: string;
  userId: string;
  status: VisitStatus;
  checkInAt: string;
  checkInLat: number | null;
  checkInLng: number | null;
  checkInAccuracyM: number | null;
  checkOutAt: string | null;
  distanceM: number | null;
  flagged: boolean;
};
export type ChangedRecords = {
  accounts: AccountRead[];
  contacts: ContactRead[];
  phoneCalls: PhoneCallRead[];
  followUps: FollowUpRead[];
  suppliers: SupplierRead[];
  distributors: DistributorRead[];
  products: ProductRead[];
  documents: DocumentRead[];
  presentationLogs: PresentationLogRead[];
  notes: NoteRead[];
  notifications: NotificationRead[];
  objectives: ObjectiveRead[];
  objectiveExecutions: ObjectiveExecutionRead[];
  orgs: OrgRead[];
  markets: MarketRead[];
  plannedVisits: PlannedVisitRead[];
  dayNotes: DayNoteRead[];
  savedFilters: SavedFilterRead[];
  shelfPhotos: ShelfPhotoRead[];
  surveys: SurveyRead[];
  surveyResponses: SurveyResponseRead[];
  users: UserRead[];
  visits: VisitRead[];
};
export type CollectionName =
  | "accounts"
  | "contacts"
  | "phoneCalls"
  | "followUps"
  | "suppliers"
  | "distributors"
  | "products"
  | "documents"
  | "presentationLogs"
  | "notes"
  | "notifications"
  | "objectives"
  | "objectiveExecutions"
  | "orgs"
  | "markets"
  | "plannedVisits"
  | "dayNotes"
  | "savedFilters"
  | "shelfPhotos"
  | "surveys"
  | "surveyResponses"
  | "users"
  | "visits";
export type Deletion = {
  collection: CollectionName;
  id: string;
};
export type ChangesPage = {
  records: ChangedRecords;
  deletions: Deletion[];
  nextCursor: string;
  hasMore: boolean;
  /** Rebuild the replica, starting from this page. */
  reset: boolean;
  /** On the first page of a full sync, the number of records on later pages. */
  remainingCount: number | null;
};
export type ProfileRead = {
  user: UserRead;
  org: OrgRead;
};
export type ProfileUpdate = {
  name?: string | null;
  language?: Language | null;
};
export type PageUserRead = {
  items: UserRead[];
  nextCursor: string | null;
};
export type UserInvitation = {
  email: string;
  name: string;
  role: Role;
  isAdmin?: boolean;
  marketIds?: string[];
  /** The invitation's language. */
  language?: Language;
};
export type UserUpdate = {
  name?: string | null;
  role?: Role | null;
  isAdmin?: boolean | null;
  marketIds?: string[] | null;
  /** Reactivating a user who has no password invites them again. */
  status?: ("active" | "suspended") | null;
};
export type AccountTransfer = {
  toUserId: string;
};
export type PageVisitRead = {
  items: VisitRead[];
  nextCursor: string | null;
};
export type VisitCreate = {
  id?: string;
  accountId: string;
  checkInAt: string;
  checkInLat?: number | null;
  checkInLng?: number | null;
  checkInAccuracyM?: number | null;
};
export type VisitUpdate = {
  status: "completed" | "abandoned";
  /** For a completed visit; the time of the request if omitted. */
  checkOutAt?: string | null;
};
export type TranscriptionRead = {
  text: string;
};
export type TranscriptionCreate = {
  file: Blob;
  /** A BCP 47 tag. */
  language?: string;
};
export const {
  useListAccountsQuery,
  useCreateAccountMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListContactsQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
  useLoginMutation,
  useRefreshTokensMutation,
  useLogoutMutation,
  useSendHeartbeatMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useAcceptInvitationMutation,
  useListPhoneCallsQuery,
  useCreatePhoneCallMutation,
  useGetPhoneCallQuery,
  useUpdatePhoneCallMutation,
  useListFollowUpsQuery,
  useCreateFollowUpMutation,
  useUpdateFollowUpMutation,
  useListSuppliersQuery,
  useCreateSupplierMutation,
  useListDistributorsQuery,
  useCreateDistributorMutation,
  useListProductsQuery,
  useCreateProductMutation,
  useUpdateSupplierMutation,
  useUpdateDistributorMutation,
  useUpdateProductMutation,
  useAssignBrandMutation,
  useGetDashboardEmbedQuery,
  useCreateReportTokenMutation,
  useGetOverviewReportQuery,
  useGetSalesReportQuery,
  useGetShelfReportQuery,
  useGetExecutionReportQuery,
  useGetTeamReportQuery,
  useExportReportQuery,
  useCreateDocumentMutation,
  useListDocumentsQuery,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useGetDocumentFileQuery,
  useGetDocumentThumbnailQuery,
  useListPresentationLogsQuery,
  useCreatePresentationLogMutation,
  useExportAccountsQuery,
  useExportVisitsQuery,
  useExportSalesQuery,
  useSearchCitiesQuery,
  useListImportsQuery,
  useCreateImportMutation,
  useGetImportQuery,
  useDiscardImportMutation,
  useListImportValuesQuery,
  useSelectImportSheetMutation,
  usePreviewImportMutation,
  useStartImportMutation,
  useUndoImportMutation,
  useDownloadImportIssuesQuery,
  useListInsightsQuery,
  useCountInsightsQuery,
  useUpdateInsightMutation,
  useCreateEvidencePhotoMutation,
  useGetEvidencePhotoImageQuery,
  useListNotesQuery,
  useCreateNoteMutation,
  useUpdateNoteMutation,
  useDeleteNoteMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useListObjectivesQuery,
  useCreateObjectiveMutation,
  useUpdateObjectiveMutation,
  useDeleteObjectiveMutation,
  useListObjectiveProgressQuery,
  useListOwnerProgressQuery,
  useListAccountProgressQuery,
  useListObjectiveExecutionsQuery,
  useCreateObjectiveExecutionMutation,
  useGetHealthQuery,
  useGetConfigQuery,
  useListMarketsQuery,
  useCreateMarketMutation,
  useUpdateMarketMutation,
  useUpdateOrgMutation,
  useListTimeZonesQuery,
  useListPlannedVisitsQuery,
  useListDayNotesQuery,
  useAddStopMutation,
  useUpdateStopMutation,
  useRemoveStopMutation,
  useReorderDayMutation,
  useSaveDayNoteMutation,
  useGetAccountSalesQuery,
  useListSavedFiltersQuery,
  useCreateSavedFilterMutation,
  useDeleteSavedFilterMutation,
  useListPhotosQuery,
  useCreatePhotoMutation,
  useGetPhotoQuery,
  useCorrectPhotoMutation,
  useDeletePhotoMutation,
  useGetPhotoImageQuery,
  useRestartPhotoAnalysisMutation,
  useListProductReferencesQuery,
  useCreatePackShotMutation,
  useGetProductReferenceImageQuery,
  useDeleteProductReferenceMutation,
  useListSurveysQuery,
  useCreateSurveyMutation,
  useUpdateSurveyMutation,
  useDeleteSurveyMutation,
  useGetSurveyReportQuery,
  useExportSurveyResponsesQuery,
  useListSurveyResponsesQuery,
  useCreateSurveyResponseMutation,
  useListChangesQuery,
  useGetMeQuery,
  useUpdateMeMutation,
  useListUsersQuery,
  useInviteUserMutation,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useTransferAccountsMutation,
  useAssignAccountsMutation,
  useListVisitsQuery,
  useCreateVisitMutation,
  useGetVisitQuery,
  useUpdateVisitMutation,
  useTranscribeRecordingMutation,
} = injectedRtkApi;
