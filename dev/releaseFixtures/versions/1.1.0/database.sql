
/*!40101 SET @OLD_CHARACTER_SET_CLIENT=@@CHARACTER_SET_CLIENT */;
/*!40101 SET @OLD_CHARACTER_SET_RESULTS=@@CHARACTER_SET_RESULTS */;
/*!40101 SET @OLD_COLLATION_CONNECTION=@@COLLATION_CONNECTION */;
/*!50503 SET NAMES utf8mb4 */;
/*!40103 SET @OLD_TIME_ZONE=@@TIME_ZONE */;
/*!40103 SET TIME_ZONE='+00:00' */;
/*!40014 SET @OLD_UNIQUE_CHECKS=@@UNIQUE_CHECKS, UNIQUE_CHECKS=0 */;
/*!40014 SET @OLD_FOREIGN_KEY_CHECKS=@@FOREIGN_KEY_CHECKS, FOREIGN_KEY_CHECKS=0 */;
/*!40101 SET @OLD_SQL_MODE=@@SQL_MODE, SQL_MODE='NO_AUTO_VALUE_ON_ZERO' */;
/*!40111 SET @OLD_SQL_NOTES=@@SQL_NOTES, SQL_NOTES=0 */;
DROP TABLE IF EXISTS `auth_tokens`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `auth_tokens` (
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastUsedAt` datetime(3) DEFAULT NULL,
  `deviceName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `lastSyncAt` datetime(3) DEFAULT NULL,
  `unsentCount` int NOT NULL DEFAULT '0',
  PRIMARY KEY (`tokenHash`),
  KEY `userId` (`userId`),
  CONSTRAINT `auth_tokens_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `auth_tokens` WRITE;
/*!40000 ALTER TABLE `auth_tokens` DISABLE KEYS */;
INSERT INTO `auth_tokens` VALUES ('04228ebacfbccc8c36574122223b72734f64363177c0f40a34b44c525f4caaf7','01a2f3fb-5925-77c2-bd88-e1502aa4714a','2027-01-08 06:27:45.574',NULL,NULL,NULL,0),('a7719ec8b1b078135a45828a74d5e9a9ae76ef903d8d64c13625cf38816c5a8e','01a2f3fb-5bdf-73df-8f73-2633ec68f428','2027-01-08 06:27:46.276','2027-01-08 06:27:46.275','Test device','2027-01-08 06:27:46.345',0),('dbd9059445fa2739ad1037fe7500c5b3a82723e853fada85f80b05f0bccb28c7','01a2f3fb-593e-7572-ae25-e43f3b2d9624','2027-01-08 06:27:45.602','2027-01-08 06:27:45.602',NULL,NULL,0),('dda7197624fefbc70609fdc410fcf9192234a54c5714d097970e7ce8f24c84ae','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.336','2027-01-08 06:27:45.336',NULL,NULL,0);
/*!40000 ALTER TABLE `auth_tokens` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bins` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `code` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `codeKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sortKey` varchar(192) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `codeKey` (`codeKey`,`warehouseId`),
  UNIQUE KEY `barcode` (`barcode`,`warehouseId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  KEY `kind` (`kind`),
  CONSTRAINT `bins_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bins` WRITE;
/*!40000 ALTER TABLE `bins` DISABLE KEYS */;
INSERT INTO `bins` VALUES ('01a2f3fb-582d-712c-96f6-0df7b4b9e1d4',1,'2027-01-08 06:27:45.325','2027-01-08 06:27:45.325','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','RECEIVING','RECEIVING','RECEIVING','RECEIVING','receiving',0),('01a2f3fb-582d-712c-96f6-1357fd22952d',1,'2027-01-08 06:27:45.325','2027-01-08 06:27:45.325','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','STAGING','STAGING','STAGING','STAGING','staging',0),('01a2f3fb-582d-712c-96f6-156e0b10935f',1,'2027-01-08 06:27:45.325','2027-01-08 06:27:45.325','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','QUARANTINE','QUARANTINE','QUARANTINE','QUARANTINE','quarantine',0),('01a2f3fb-582d-712c-96f6-1b1218a22fb0',1,'2027-01-08 06:27:45.325','2027-01-08 06:27:45.325','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','AT-CUSTOMER','atCustomer',0),('01a2f3fb-5949-74f7-bf40-348b6806e86c',1,'2027-01-08 06:27:45.609','2027-01-08 06:27:45.609','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','A-1','A-1','A-011','A-1','storage',0),('01a2f3fb-5952-73e8-b190-cc4f3169e999',1,'2027-01-08 06:27:45.618','2027-01-08 06:27:45.618','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','A-2','A-2','A-012','A-2','storage',0);
/*!40000 ALTER TABLE `bins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_lines` (
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `componentItemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  PRIMARY KEY (`bomRevisionId`,`position`),
  UNIQUE KEY `componentItemId` (`componentItemId`,`bomRevisionId`),
  CONSTRAINT `bom_lines_ibfk_1` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`) ON DELETE CASCADE,
  CONSTRAINT `bom_lines_ibfk_2` FOREIGN KEY (`componentItemId`) REFERENCES `items` (`id`),
  CONSTRAINT `bom_lines_chk_1` CHECK ((`qtyPer` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_lines` WRITE;
/*!40000 ALTER TABLE `bom_lines` DISABLE KEYS */;
INSERT INTO `bom_lines` VALUES ('01a2f3fb-58dd-72fb-8d2e-fff3018186f2',0,'01a2f3fb-58dd-72fb-8d2e-f8110187a525','01a2f3fb-5864-7036-9023-02b6af65346d',1.0000);
/*!40000 ALTER TABLE `bom_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `bom_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `bom_revisions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `releasedAt` datetime(3) DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `itemId` (`itemId`,`revision`),
  KEY `status` (`status`,`itemId`),
  KEY `bom_revisions_search` (`createdAt`,`id`,`status`,`itemId`),
  CONSTRAINT `bom_revisions_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `bom_revisions` WRITE;
/*!40000 ALTER TABLE `bom_revisions` DISABLE KEYS */;
INSERT INTO `bom_revisions` VALUES ('01a2f3fb-58dd-72fb-8d2e-fff3018186f2',2,'2027-01-08 06:27:45.501','2027-01-08 06:27:45.523','01a2f3fb-5891-72ec-93a8-9d3fe663cbd5',1,'released','2027-01-08 06:27:45.523',NULL);
/*!40000 ALTER TABLE `bom_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `cartons`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `cartons` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `weightKg` decimal(18,4) NOT NULL,
  `labelPrinted` tinyint(1) NOT NULL,
  `lines` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  UNIQUE KEY `number` (`number`),
  CONSTRAINT `cartons_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `cartons` WRITE;
/*!40000 ALTER TABLE `cartons` DISABLE KEYS */;
INSERT INTO `cartons` VALUES ('01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',0,'1f4616fe-dbd1-430c-bfc5-792988d71f93','C-09426DEY2',2.5000,0,'[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}]'),('01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',0,'6f8e380a-02eb-4052-b19b-4f46a99c703f','C-QRP8BKS2P',2.5000,0,'[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"lotOrSerial\":null,\"qty\":1}]');
/*!40000 ALTER TABLE `cartons` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `change_feed`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_feed` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `sequenceNumber` bigint DEFAULT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `recordCount` int NOT NULL,
  `changedIds` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `events` mediumtext COLLATE utf8mb4_unicode_ci,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `sequenceNumber` (`sequenceNumber`)
) ENGINE=InnoDB AUTO_INCREMENT=88 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `change_feed` WRITE;
/*!40000 ALTER TABLE `change_feed` DISABLE KEYS */;
INSERT INTO `change_feed` VALUES (1,1,NULL,1,'{\"companies\":[\"01a2f3fb-581d-7692-8913-fc45e31a3fd5\"]}',NULL,'2027-01-08 06:27:45.314'),(2,2,NULL,1,'{\"warehouses\":[\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"]}',NULL,'2027-01-08 06:27:45.324'),(3,3,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',4,'{\"bins\":[\"01a2f3fb-582d-712c-96f6-0df7b4b9e1d4\",\"01a2f3fb-582d-712c-96f6-1357fd22952d\",\"01a2f3fb-582d-712c-96f6-156e0b10935f\",\"01a2f3fb-582d-712c-96f6-1b1218a22fb0\"]}',NULL,'2027-01-08 06:27:45.328'),(4,4,NULL,1,'{\"users\":[\"01a2f3fb-5834-77bd-8bc3-2dac765528c8\"]}',NULL,'2027-01-08 06:27:45.334'),(5,5,NULL,1,'{\"items\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}',NULL,'2027-01-08 06:27:45.383'),(6,6,NULL,1,'{\"items\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}',NULL,'2027-01-08 06:27:45.413'),(7,7,NULL,1,'{\"items\":[\"01a2f3fb-5891-72ec-93a8-9d3fe663cbd5\"]}',NULL,'2027-01-08 06:27:45.426'),(8,8,NULL,1,'{\"webhooks\":[\"01a2f3fb-589f-719a-9b18-8b39cb5305b6\"]}',NULL,'2027-01-08 06:27:45.442'),(9,9,NULL,1,'{\"items\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f\"]}',NULL,'2027-01-08 06:27:45.483'),(10,10,NULL,1,'{\"bomRevisions\":[\"01a2f3fb-58dd-72fb-8d2e-fff3018186f2\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f3fb-58dd-72fb-8d2e-fff3018186f2\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:45.504'),(11,11,NULL,1,'{\"bomRevisions\":[\"01a2f3fb-58dd-72fb-8d2e-fff3018186f2\"]}','[{\"type\":\"bomRevisions.statusChanged\",\"data\":{\"id\":\"01a2f3fb-58dd-72fb-8d2e-fff3018186f2\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:45.525'),(12,12,NULL,1,'{\"items\":[\"01a2f3fb-5891-72ec-93a8-9d3fe663cbd5\"]}',NULL,'2027-01-08 06:27:45.527'),(13,13,NULL,1,'{\"customers\":[\"01a2f3fb-58ff-708c-881c-bb3d34ea7f38\"]}',NULL,'2027-01-08 06:27:45.536'),(14,14,NULL,1,'{\"customers\":[\"01a2f3fb-58ff-708c-881c-bb3d34ea7f38\"]}',NULL,'2027-01-08 06:27:45.545'),(15,15,NULL,1,'{\"suppliers\":[\"01a2f3fb-590e-7359-a9cd-faceae94c711\"]}',NULL,'2027-01-08 06:27:45.551'),(16,16,NULL,1,'{\"suppliers\":[\"01a2f3fb-590e-7359-a9cd-faceae94c711\"]}',NULL,'2027-01-08 06:27:45.559'),(17,17,NULL,1,'{\"users\":[\"01a2f3fb-5925-77c2-bd88-e1502aa4714a\"]}',NULL,'2027-01-08 06:27:45.574'),(18,18,NULL,1,'{\"users\":[\"01a2f3fb-592e-7381-be56-51ada3e47a93\"]}',NULL,'2027-01-08 06:27:45.583'),(19,19,NULL,1,'{\"webhooks\":[\"01a2f3fb-589f-719a-9b18-8b39cb5305b6\"]}',NULL,'2027-01-08 06:27:45.591'),(20,20,NULL,1,'{\"users\":[\"01a2f3fb-593e-7572-ae25-e43f3b2d9624\"]}',NULL,'2027-01-08 06:27:45.599'),(21,21,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"bins\":[\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"]}',NULL,'2027-01-08 06:27:45.611'),(22,22,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"bins\":[\"01a2f3fb-5952-73e8-b190-cc4f3169e999\"]}',NULL,'2027-01-08 06:27:45.619'),(23,23,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-595e-755d-b255-b26425800ea2\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"number\":\"A-PO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:45.633'),(24,24,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-595e-755d-b255-b26425800ea2\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"number\":\"A-PO\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:45.644'),(25,25,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-595e-755d-b255-b26425800ea2\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"number\":\"A-PO\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:45.680'),(26,26,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"balances\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|01a2f3fb-5949-74f7-bf40-348b6806e86c|A-LOT\"],\"lots\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5971-7348-aa55-1b9cc6323323\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-595e-755d-b255-b26425800ea2\"}}]','2027-01-08 06:27:45.680'),(27,27,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-59b5-771d-83d0-e8b4fc0f3aef\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-59b5-771d-83d0-e8b4fc0f3aef\",\"number\":\"A-SO\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 06:27:45.720'),(28,28,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\",\"number\":\"A-PACKED\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 06:27:45.740'),(29,29,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\",\"number\":\"A-PACKED\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:45.771'),(30,30,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',3,'{\"balances\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|01a2f3fb-5949-74f7-bf40-348b6806e86c|A-LOT\",\"01a2f3fb-5864-7036-9023-02b6af65346d|01a2f3fb-582d-712c-96f6-1357fd22952d|A-LOT\"],\"lots\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-59d3-7728-82cc-de1b1914a0af\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\"}}]','2027-01-08 06:27:45.772'),(31,31,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\"],\"plannedItems\":[\"01a2f3fb-5864-7036-9023-02b6af65346d\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\",\"number\":\"A-PACKED\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-08 06:27:45.789'),(32,32,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-59ef-7201-94c9-50695424b241\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\"}}]','2027-01-08 06:27:45.789'),(33,33,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"workOrders\":[\"01a2f3fb-5a06-74be-b177-faa97b787762\"],\"plannedItems\":[\"01a2f3fb-5891-72ec-93a8-9d3fe663cbd5\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5a06-74be-b177-faa97b787762\",\"number\":\"A-WO\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:45.800'),(34,34,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"workOrders\":[\"01a2f3fb-5a06-74be-b177-faa97b787762\"],\"plannedItems\":[\"01a2f3fb-5891-72ec-93a8-9d3fe663cbd5\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5a06-74be-b177-faa97b787762\",\"number\":\"A-WO\",\"status\":\"released\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:45.820'),(35,35,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"workOrders\":[\"01a2f3fb-5a06-74be-b177-faa97b787762\"],\"plannedItems\":[\"01a2f3fb-5891-72ec-93a8-9d3fe663cbd5\"]}','[{\"type\":\"workOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5a06-74be-b177-faa97b787762\",\"number\":\"A-WO\",\"status\":\"in_progress\",\"previousStatus\":\"released\"}}]','2027-01-08 06:27:45.839'),(36,36,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"balances\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|01a2f3fb-5949-74f7-bf40-348b6806e86c|A-LOT\"],\"lots\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|A-LOT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5a21-7666-8bbb-e3e8f1b040e0\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f3fb-5a06-74be-b177-faa97b787762\"}}]','2027-01-08 06:27:45.839'),(37,37,NULL,1,'{\"opportunities\":[\"01a2f3fb-5a39-76f4-815f-a191dd930f5a\"]}',NULL,'2027-01-08 06:27:45.852'),(38,38,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"quotes\":[\"01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7\"]}','[{\"type\":\"quotes.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7\",\"number\":\"Q-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:45.868'),(39,39,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"balances\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f|01a2f3fb-5949-74f7-bf40-348b6806e86c|A-UNIT\"],\"lots\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5a53-71e1-b2c4-470fb33919f3\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-08 06:27:45.885'),(40,40,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"rentalUnits\":[\"01a2f3fb-5a65-73ea-8b8d-659435375655\"],\"plannedItems\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f\"]}',NULL,'2027-01-08 06:27:45.895'),(41,41,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"rentalCheckouts\":[\"01a2f3fb-5a6b-70d0-a104-a8bb9a23848f\"]}',NULL,'2027-01-08 06:27:45.913'),(42,42,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"rentalUnits\":[\"01a2f3fb-5a65-73ea-8b8d-659435375655\"],\"plannedItems\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f\"]}',NULL,'2027-01-08 06:27:45.915'),(43,43,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',3,'{\"balances\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f|01a2f3fb-5949-74f7-bf40-348b6806e86c|A-UNIT\",\"01a2f3fb-58c9-73d7-aeff-ca730468704f|01a2f3fb-582d-712c-96f6-1b1218a22fb0|A-UNIT\"],\"lots\":[\"01a2f3fb-58c9-73d7-aeff-ca730468704f|A-UNIT\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5a6b-70d0-a104-a8bb9a23848f\",\"type\":\"rentalOut\",\"refType\":null,\"refId\":null}}]','2027-01-08 06:27:45.915'),(44,44,NULL,1,'{\"lots\":[\"01a2f3fb-5864-7036-9023-02b6af65346d|A-LOT\"]}',NULL,'2027-01-08 06:27:45.924'),(45,45,NULL,1,'{\"items\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1\"]}',NULL,'2027-01-08 06:27:45.933'),(46,46,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1|01a2f3fb-5949-74f7-bf40-348b6806e86c|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5a93-7644-a8c0-fec0af3d84dc\",\"type\":\"adjust\",\"refType\":null,\"refId\":null}}]','2027-01-08 06:27:45.946'),(47,47,NULL,1,'{\"customers\":[\"01a2f3fb-5a9f-756d-9d38-aec0cc41b73e\"]}',NULL,'2027-01-08 06:27:45.952'),(48,48,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"],\"plannedItems\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"number\":\"SO-00001\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 06:27:45.964'),(49,49,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"],\"plannedItems\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"number\":\"SO-00001\",\"status\":\"packing\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:45.991'),(50,50,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"balances\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1|01a2f3fb-5949-74f7-bf40-348b6806e86c|\",\"01a2f3fb-5a8c-748e-8200-0d81932664f1|01a2f3fb-582d-712c-96f6-1357fd22952d|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5ab7-76fa-b669-70710c65476c\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"}}]','2027-01-08 06:27:45.991'),(51,51,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"salesOrders\":[\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"],\"plannedItems\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"number\":\"SO-00001\",\"status\":\"packed\",\"previousStatus\":\"packing\"}}]','2027-01-08 06:27:46.006'),(52,52,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',0,'{}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5aca-774a-89fb-6be720add624\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"}}]','2027-01-08 06:27:46.007'),(53,53,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',4,'{\"salesOrders\":[\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"e6c73435-cb4f-516e-8809-597e441a9b38\"],\"plannedItems\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"01a2f3fb-5a8c-748e-8200-0d81932664f1\"]}','[{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"number\":\"SO-00001\",\"status\":\"shipped\",\"previousStatus\":\"packed\"}},{\"type\":\"salesOrders.statusChanged\",\"data\":{\"id\":\"e6c73435-cb4f-516e-8809-597e441a9b38\",\"number\":\"SO-00001-B1\",\"status\":\"open\",\"previousStatus\":null}}]','2027-01-08 06:27:46.023'),(54,54,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1|01a2f3fb-582d-712c-96f6-1357fd22952d|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5ad9-75ba-8f7c-e8ebfb7d7103\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"}}]','2027-01-08 06:27:46.024'),(55,55,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"salesOrders\":[\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"]}',NULL,'2027-01-08 06:27:46.052'),(56,56,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5a8c-748e-8200-0d81932664f1|01a2f3fb-582d-712c-96f6-156e0b10935f|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5af2-74d7-b9d0-1479900305a5\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\"}}]','2027-01-08 06:27:46.053'),(57,57,NULL,1,'{\"items\":[\"01a2f3fb-5b20-77e7-9fb0-446307f8ca32\"]}',NULL,'2027-01-08 06:27:46.082'),(58,58,NULL,1,'{\"suppliers\":[\"01a2f3fb-5b29-7103-b50f-477d15606952\"]}',NULL,'2027-01-08 06:27:46.090'),(59,59,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b37-7740-bb61-49eab0a51618\"],\"plannedItems\":[\"01a2f3fb-5b20-77e7-9fb0-446307f8ca32\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b37-7740-bb61-49eab0a51618\",\"number\":\"PO-00001\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.104'),(60,60,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b37-7740-bb61-49eab0a51618\"],\"plannedItems\":[\"01a2f3fb-5b20-77e7-9fb0-446307f8ca32\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b37-7740-bb61-49eab0a51618\",\"number\":\"PO-00001\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.113'),(61,61,NULL,1,'{\"items\":[\"01a2f3fb-5b48-7505-b705-543a25909fe2\"]}',NULL,'2027-01-08 06:27:46.121'),(62,62,NULL,1,'{\"suppliers\":[\"01a2f3fb-5b4f-767c-8980-317b1a1e93bb\"]}',NULL,'2027-01-08 06:27:46.128'),(63,63,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\"],\"plannedItems\":[\"01a2f3fb-5b48-7505-b705-543a25909fe2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\",\"number\":\"PO-00002\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.138'),(64,64,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\"],\"plannedItems\":[\"01a2f3fb-5b48-7505-b705-543a25909fe2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\",\"number\":\"PO-00002\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.145'),(65,65,NULL,1,'{\"items\":[\"01a2f3fb-5b67-724e-b876-e2e9f1a4c57c\"]}',NULL,'2027-01-08 06:27:46.152'),(66,66,NULL,1,'{\"suppliers\":[\"01a2f3fb-5b6d-7547-b2cb-7ce1fec867d8\"]}',NULL,'2027-01-08 06:27:46.158'),(67,67,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b74-76f2-80a9-6e46784392b6\"],\"plannedItems\":[\"01a2f3fb-5b67-724e-b876-e2e9f1a4c57c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b74-76f2-80a9-6e46784392b6\",\"number\":\"PO-00003\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.166'),(68,68,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b74-76f2-80a9-6e46784392b6\"],\"plannedItems\":[\"01a2f3fb-5b67-724e-b876-e2e9f1a4c57c\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b74-76f2-80a9-6e46784392b6\",\"number\":\"PO-00003\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.173'),(69,69,NULL,1,'{\"items\":[\"01a2f3fb-5b84-7420-9dc1-20561d2a7761\"]}',NULL,'2027-01-08 06:27:46.181'),(70,70,NULL,1,'{\"suppliers\":[\"01a2f3fb-5b8a-7370-9334-81ede733628e\"]}',NULL,'2027-01-08 06:27:46.186'),(71,71,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\"],\"plannedItems\":[\"01a2f3fb-5b84-7420-9dc1-20561d2a7761\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\",\"number\":\"PO-00004\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.195'),(72,72,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\"],\"plannedItems\":[\"01a2f3fb-5b84-7420-9dc1-20561d2a7761\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\",\"number\":\"PO-00004\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.202'),(73,73,NULL,1,'{\"items\":[\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d\"]}',NULL,'2027-01-08 06:27:46.209'),(74,74,NULL,1,'{\"suppliers\":[\"01a2f3fb-5ba6-7733-a177-c81aacdbefb6\"]}',NULL,'2027-01-08 06:27:46.214'),(75,75,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\"],\"plannedItems\":[\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\",\"number\":\"PO-00005\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.223'),(76,76,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\"],\"plannedItems\":[\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\",\"number\":\"PO-00005\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.230'),(77,77,NULL,1,'{\"items\":[\"01a2f3fb-5bbe-762c-a02e-cb38fd09239b\"]}',NULL,'2027-01-08 06:27:46.239'),(78,78,NULL,1,'{\"suppliers\":[\"01a2f3fb-5bc6-70a2-9a9e-35042ea2955e\"]}',NULL,'2027-01-08 06:27:46.247'),(79,79,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5bcf-7727-9988-a1d870f3e710\"],\"plannedItems\":[\"01a2f3fb-5bbe-762c-a02e-cb38fd09239b\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5bcf-7727-9988-a1d870f3e710\",\"number\":\"PO-00006\",\"status\":\"draft\",\"previousStatus\":null}}]','2027-01-08 06:27:46.256'),(80,80,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5bcf-7727-9988-a1d870f3e710\"],\"plannedItems\":[\"01a2f3fb-5bbe-762c-a02e-cb38fd09239b\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5bcf-7727-9988-a1d870f3e710\",\"number\":\"PO-00006\",\"status\":\"open\",\"previousStatus\":\"draft\"}}]','2027-01-08 06:27:46.263'),(81,81,NULL,1,'{\"users\":[\"01a2f3fb-5bdf-73df-8f73-2633ec68f428\"]}',NULL,'2027-01-08 06:27:46.272'),(82,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\"],\"plannedItems\":[\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\",\"number\":\"PO-00005\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:46.365'),(83,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d|01a2f3fb-582d-712c-96f6-0df7b4b9e1d4|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5c32-76da-8760-45d35431e663\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\"}}]','2027-01-08 06:27:46.365'),(84,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\"],\"plannedItems\":[\"01a2f3fb-5b84-7420-9dc1-20561d2a7761\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\",\"number\":\"PO-00004\",\"status\":\"partial\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:46.378'),(85,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5b84-7420-9dc1-20561d2a7761|01a2f3fb-582d-712c-96f6-0df7b4b9e1d4|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5c41-7438-b723-a72d4fa67e3e\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\"}}]','2027-01-08 06:27:46.379'),(86,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',2,'{\"purchaseOrders\":[\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\"],\"plannedItems\":[\"01a2f3fb-5b48-7505-b705-543a25909fe2\"]}','[{\"type\":\"purchaseOrders.statusChanged\",\"data\":{\"id\":\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\",\"number\":\"PO-00002\",\"status\":\"received\",\"previousStatus\":\"open\"}}]','2027-01-08 06:27:46.399'),(87,NULL,'01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'{\"balances\":[\"01a2f3fb-5b48-7505-b705-543a25909fe2|01a2f3fb-582d-712c-96f6-0df7b4b9e1d4|\"]}','[{\"type\":\"stockTxns.posted\",\"data\":{\"id\":\"01a2f3fb-5c4f-70e1-aea9-3ee3f36a33e6\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\"}}]','2027-01-08 06:27:46.399');
/*!40000 ALTER TABLE `change_feed` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `companies`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `companies` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `currency` char(3) COLLATE utf8mb4_unicode_ci NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `companies` WRITE;
/*!40000 ALTER TABLE `companies` DISABLE KEYS */;
INSERT INTO `companies` VALUES ('01a2f3fb-581d-7692-8913-fc45e31a3fd5',1,'2027-01-08 06:27:45.309','2027-01-08 06:27:45.309','North warehouse','USD',NULL,NULL,NULL);
/*!40000 ALTER TABLE `companies` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `counters`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `counters` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `value` bigint NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `counters` WRITE;
/*!40000 ALTER TABLE `counters` DISABLE KEYS */;
INSERT INTO `counters` VALUES ('barcodes',0),('bom_revisions',0),('changeFeed',81),('managers',0),('purchase_orders',6),('quotes',1),('sales_orders',1);
/*!40000 ALTER TABLE `counters` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `customers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `customers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `customers_search` (`deleted`,`name`,`id`,`externalId`,`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `customers` WRITE;
/*!40000 ALTER TABLE `customers` DISABLE KEYS */;
INSERT INTO `customers` VALUES ('01a2f3fb-58ff-708c-881c-bb3d34ea7f38',2,'2027-01-08 06:27:45.534','2027-01-08 06:27:45.544','Confidential Ltd',NULL,'buyer@customer.test',NULL,NULL,0),('01a2f3fb-5a9f-756d-9d38-aec0cc41b73e',1,'2027-01-08 06:27:45.950','2027-01-08 06:27:45.950','Customer-004',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `customers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `discarded_stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `discarded_stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `error` text COLLATE utf8mb4_unicode_ci,
  `discardedAt` datetime(3) NOT NULL,
  `reviewedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`discardedAt`),
  KEY `userId` (`userId`),
  KEY `reviewedById` (`reviewedById`),
  CONSTRAINT `discarded_stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `discarded_stock_txns_ibfk_2` FOREIGN KEY (`reviewedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `discarded_stock_txns` WRITE;
/*!40000 ALTER TABLE `discarded_stock_txns` DISABLE KEYS */;
INSERT INTO `discarded_stock_txns` VALUES ('e4725c54-6e7f-4036-b138-8ef3a6062464','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','{\"refId\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"fromBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\",\"toBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\",\"lotOrSerial\":\"A-LOT\",\"qty\":10}],\"id\":\"e4725c54-6e7f-4036-b138-8ef3a6062464\",\"type\":\"receipt\",\"refNumber\":null}',NULL,'2027-01-08 06:27:45.708',NULL);
/*!40000 ALTER TABLE `discarded_stock_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `import_progress`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `import_progress` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `phase` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `percent` int NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `import_progress` WRITE;
/*!40000 ALTER TABLE `import_progress` DISABLE KEYS */;
/*!40000 ALTER TABLE `import_progress` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_barcodes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_barcodes` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `packQty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`position`),
  UNIQUE KEY `barcode` (`barcode`),
  CONSTRAINT `item_barcodes_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`) ON DELETE CASCADE,
  CONSTRAINT `item_barcodes_chk_1` CHECK ((`packQty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_barcodes` WRITE;
/*!40000 ALTER TABLE `item_barcodes` DISABLE KEYS */;
INSERT INTO `item_barcodes` VALUES ('01a2f3fb-5a8c-748e-8200-0d81932664f1',0,'CASE',12.0000);
/*!40000 ALTER TABLE `item_barcodes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `item_valuations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `item_valuations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `stockValue` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  CONSTRAINT `item_valuations_chk_1` CHECK ((`qty` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `item_valuations` WRITE;
/*!40000 ALTER TABLE `item_valuations` DISABLE KEYS */;
INSERT INTO `item_valuations` VALUES ('01a2f3fb-5864-7036-9023-02b6af65346d',9.0000,6580.7100),('01a2f3fb-58c9-73d7-aeff-ca730468704f',1.0000,731.1900),('01a2f3fb-5a8c-748e-8200-0d81932664f1',1.0000,0.0000),('01a2f3fb-5b48-7505-b705-543a25909fe2',5.0000,0.0000),('01a2f3fb-5b84-7420-9dc1-20561d2a7761',1.0000,0.0000),('01a2f3fb-5ba0-720e-a83d-3052b2a2650d',1.0000,0.0000);
/*!40000 ALTER TABLE `item_valuations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `items` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `skuKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `rfidEpc` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `uom` varchar(16) COLLATE utf8mb4_unicode_ci NOT NULL,
  `tracking` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reorderPoint` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `leadTimeDays` int NOT NULL,
  `currentRevision` int NOT NULL,
  `deleted` tinyint(1) NOT NULL,
  `searchKey` varbinary(1650) NOT NULL DEFAULT '',
  PRIMARY KEY (`id`),
  UNIQUE KEY `skuKey` (`skuKey`),
  UNIQUE KEY `barcode` (`barcode`),
  UNIQUE KEY `rfidEpc` (`rfidEpc`),
  KEY `supplierId` (`supplierId`),
  KEY `items_tracked_search` (`tracking`,`sku`,`name`),
  KEY `items_search_key` (`deleted`,`sku`,`id`,`searchKey`),
  CONSTRAINT `items_ibfk_1` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `items` WRITE;
/*!40000 ALTER TABLE `items` DISABLE KEYS */;
INSERT INTO `items` VALUES ('01a2f3fb-5864-7036-9023-02b6af65346d',2,'2027-01-08 06:27:45.380','2027-01-08 06:27:45.410','PART','PART','Part','PART',NULL,'EA','lot',0.0000,731.1900,862.4300,NULL,0,0,0,_binary 'PART PART PART'),('01a2f3fb-5891-72ec-93a8-9d3fe663cbd5',2,'2027-01-08 06:27:45.425','2027-01-08 06:27:45.525','ITEM-001','ITEM-001','Part ITEM-001','ITEM-001',NULL,'EA','lot',0.0000,0.0000,0.0000,NULL,0,1,0,_binary 'ITEM-001 ITEM-001 PART ITEM-001'),('01a2f3fb-58c9-73d7-aeff-ca730468704f',1,'2027-01-08 06:27:45.481','2027-01-08 06:27:45.481','ITEM-002','ITEM-002','Part ITEM-002','ITEM-002',NULL,'EA','serial',0.0000,731.1900,862.4300,NULL,0,0,0,_binary 'ITEM-002 ITEM-002 PART ITEM-002'),('01a2f3fb-5a8c-748e-8200-0d81932664f1',1,'2027-01-08 06:27:45.932','2027-01-08 06:27:45.932','ITEM-003','ITEM-003','Part ITEM-003','ITEM-003',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'ITEM-003 ITEM-003 PART ITEM-003'),('01a2f3fb-5b20-77e7-9fb0-446307f8ca32',1,'2027-01-08 06:27:46.080','2027-01-08 06:27:46.080','pending','PENDING','Part pending','pending',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'PENDING PENDING PART PENDING'),('01a2f3fb-5b48-7505-b705-543a25909fe2',1,'2027-01-08 06:27:46.120','2027-01-08 06:27:46.120','synced','SYNCED','Part synced','synced',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'SYNCED SYNCED PART SYNCED'),('01a2f3fb-5b67-724e-b876-e2e9f1a4c57c',1,'2027-01-08 06:27:46.151','2027-01-08 06:27:46.151','held','HELD','Part held','held',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'HELD HELD PART HELD'),('01a2f3fb-5b84-7420-9dc1-20561d2a7761',1,'2027-01-08 06:27:46.180','2027-01-08 06:27:46.180','rejected','REJECTED','Part rejected','rejected',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'REJECTED REJECTED PART REJECTED'),('01a2f3fb-5ba0-720e-a83d-3052b2a2650d',1,'2027-01-08 06:27:46.208','2027-01-08 06:27:46.208','discarded','DISCARDED','Part discarded','discarded',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'DISCARDED DISCARDED PART DISCARDED'),('01a2f3fb-5bbe-762c-a02e-cb38fd09239b',1,'2027-01-08 06:27:46.238','2027-01-08 06:27:46.238','draft','DRAFT','Part draft','draft',NULL,'EA','none',0.0000,0.0000,0.0000,NULL,0,0,0,_binary 'DRAFT DRAFT PART DRAFT');
/*!40000 ALTER TABLE `items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `job_leases`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `job_leases` (
  `name` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `job_leases` WRITE;
/*!40000 ALTER TABLE `job_leases` DISABLE KEYS */;
/*!40000 ALTER TABLE `job_leases` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations` (
  `id` int unsigned NOT NULL AUTO_INCREMENT,
  `name` varchar(255) DEFAULT NULL,
  `batch` int DEFAULT NULL,
  `migration_time` timestamp NULL DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=15 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations` WRITE;
/*!40000 ALTER TABLE `knex_migrations` DISABLE KEYS */;
INSERT INTO `knex_migrations` VALUES (1,'010_accounts.js',1,'2027-01-08 06:27:44'),(2,'020_master_data.js',1,'2027-01-08 06:27:44'),(3,'030_orders.js',1,'2027-01-08 06:27:44'),(4,'040_ledger.js',1,'2027-01-08 06:27:44'),(5,'045_import_progress.js',1,'2027-01-08 06:27:44'),(6,'045_replica_pins.js',1,'2027-01-08 06:27:44'),(7,'050_sales.js',1,'2027-01-08 06:27:44'),(8,'060_production.js',1,'2027-01-08 06:27:44'),(9,'070_rentals.js',1,'2027-01-08 06:27:44'),(10,'080_integrations.js',1,'2027-01-08 06:27:44'),(11,'085_value_totals.js',1,'2027-01-08 06:27:44'),(12,'090_short_items.js',1,'2027-01-08 06:27:44'),(13,'095_covering_indexes.js',1,'2027-01-08 06:27:44'),(14,'100_search_keys.js',1,'2027-01-08 06:27:45');
/*!40000 ALTER TABLE `knex_migrations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `knex_migrations_lock`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `knex_migrations_lock` (
  `index` int unsigned NOT NULL AUTO_INCREMENT,
  `is_locked` int DEFAULT NULL,
  PRIMARY KEY (`index`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `knex_migrations_lock` WRITE;
/*!40000 ALTER TABLE `knex_migrations_lock` DISABLE KEYS */;
INSERT INTO `knex_migrations_lock` VALUES (1,0);
/*!40000 ALTER TABLE `knex_migrations_lock` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_entries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_entries` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `txnId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `toBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  `valueChange` decimal(18,4) NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refLineId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `txnId` (`txnId`),
  KEY `ledger_entries_item` (`itemId`,`warehouseId`),
  KEY `ledger_entries_lot` (`itemId`,`lotOrSerial`),
  KEY `ledger_entries_ref` (`refId`,`type`),
  KEY `postedAt` (`postedAt`,`valueChange`),
  KEY `fromBinId` (`fromBinId`),
  KEY `toBinId` (`toBinId`),
  CONSTRAINT `ledger_entries_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `ledger_entries_ibfk_2` FOREIGN KEY (`fromBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_ibfk_3` FOREIGN KEY (`toBinId`) REFERENCES `bins` (`id`),
  CONSTRAINT `ledger_entries_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB AUTO_INCREMENT=13 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_entries` WRITE;
/*!40000 ALTER TABLE `ledger_entries` DISABLE KEYS */;
INSERT INTO `ledger_entries` VALUES (1,'01a2f3fb-5971-7348-aa55-1b9cc6323323','receipt','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT',NULL,'01a2f3fb-5949-74f7-bf40-348b6806e86c',10.0000,731.1900,7311.9000,'purchaseOrder','01a2f3fb-595e-755d-b255-b26425800ea2','01a2f3fb-595b-7463-8b5e-849842e57615','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.667','2027-01-08 06:27:45.667'),(2,'01a2f3fb-59d3-7728-82cc-de1b1914a0af','pick','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-5949-74f7-bf40-348b6806e86c','01a2f3fb-582d-712c-96f6-1357fd22952d',1.0000,731.1900,0.0000,'salesOrder','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.757','2027-01-08 06:27:45.757'),(3,'01a2f3fb-5a21-7666-8bbb-e3e8f1b040e0','issue','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-5949-74f7-bf40-348b6806e86c',NULL,1.0000,731.1900,-731.1900,'workOrder','01a2f3fb-5a06-74be-b177-faa97b787762',NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.833','2027-01-08 06:27:45.833'),(4,'01a2f3fb-5a53-71e1-b2c4-470fb33919f3','adjust','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT',NULL,'01a2f3fb-5949-74f7-bf40-348b6806e86c',1.0000,731.1900,731.1900,NULL,NULL,NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.882','2027-01-08 06:27:45.882'),(5,'01a2f3fb-5a6b-70d0-a104-a8bb9a23848f','rentalOut','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT','01a2f3fb-5949-74f7-bf40-348b6806e86c','01a2f3fb-582d-712c-96f6-1b1218a22fb0',1.0000,731.1900,0.0000,NULL,NULL,NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.908','2027-01-08 06:27:45.908'),(6,'01a2f3fb-5a93-7644-a8c0-fec0af3d84dc','adjust','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a8c-748e-8200-0d81932664f1','',NULL,'01a2f3fb-5949-74f7-bf40-348b6806e86c',1.0000,0.0000,0.0000,NULL,NULL,NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.944','2027-01-08 06:27:45.944'),(7,'01a2f3fb-5ab7-76fa-b669-70710c65476c','pick','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a8c-748e-8200-0d81932664f1','','01a2f3fb-5949-74f7-bf40-348b6806e86c','01a2f3fb-582d-712c-96f6-1357fd22952d',1.0000,0.0000,0.0000,'salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',NULL,'01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.985','2027-01-08 06:27:45.985'),(8,'01a2f3fb-5ad9-75ba-8f7c-e8ebfb7d7103','shipment','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a8c-748e-8200-0d81932664f1','','01a2f3fb-582d-712c-96f6-1357fd22952d',NULL,1.0000,0.0000,0.0000,'salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','01a2f3fb-5aa8-77e4-adc6-66fccc35093a','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:46.017','2027-01-08 06:27:46.017'),(9,'01a2f3fb-5af2-74d7-b9d0-1479900305a5','return','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a8c-748e-8200-0d81932664f1','',NULL,'01a2f3fb-582d-712c-96f6-156e0b10935f',1.0000,0.0000,0.0000,'salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','01a2f3fb-5aa8-77e4-adc6-66fccc35093a','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:46.047','2027-01-08 06:27:46.047'),(10,'01a2f3fb-5c32-76da-8760-45d35431e663','receipt','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5ba0-720e-a83d-3052b2a2650d','',NULL,'01a2f3fb-582d-712c-96f6-0df7b4b9e1d4',1.0000,0.0000,0.0000,'purchaseOrder','01a2f3fb-5bae-7264-b89f-7ac46108e33b','01a2f3fb-5bab-73c5-89d9-a6b69822715b','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:46.360','2027-01-08 06:27:46.360'),(11,'01a2f3fb-5c41-7438-b723-a72d4fa67e3e','receipt','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b84-7420-9dc1-20561d2a7761','',NULL,'01a2f3fb-582d-712c-96f6-0df7b4b9e1d4',1.0000,0.0000,0.0000,'purchaseOrder','01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5','01a2f3fb-5b90-7280-b3a9-2ce16b1848a0','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:46.374','2027-01-08 06:27:46.374'),(12,'01a2f3fb-5c4f-70e1-aea9-3ee3f36a33e6','receipt','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b48-7505-b705-543a25909fe2','',NULL,'01a2f3fb-582d-712c-96f6-0df7b4b9e1d4',5.0000,0.0000,0.0000,'purchaseOrder','01a2f3fb-5b59-701e-90dd-2df8da6f5109','01a2f3fb-5b57-74c2-bce9-dd096aab21dc','01a2f3fb-5bdf-73df-8f73-2633ec68f428','2027-01-08 06:27:46.383','2027-01-08 06:27:46.393');
/*!40000 ALTER TABLE `ledger_entries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `ledger_value_totals`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `ledger_value_totals` (
  `startsAt` datetime(3) NOT NULL,
  `inValue` decimal(24,4) NOT NULL,
  `outValue` decimal(24,4) NOT NULL,
  PRIMARY KEY (`startsAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `ledger_value_totals` WRITE;
/*!40000 ALTER TABLE `ledger_value_totals` DISABLE KEYS */;
/*!40000 ALTER TABLE `ledger_value_totals` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lot_events`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lot_events` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `details` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `itemId` (`itemId`,`lotOrSerial`),
  KEY `userId` (`userId`),
  CONSTRAINT `lot_events_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=3 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lot_events` WRITE;
/*!40000 ALTER TABLE `lot_events` DISABLE KEYS */;
INSERT INTO `lot_events` VALUES (1,'01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT','enrol','{}','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.892'),(2,'01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','hold','{\"reason\":\"Inspection\"}','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.924');
/*!40000 ALTER TABLE `lot_events` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `lots`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `lots` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `expiryDate` date DEFAULT NULL,
  `holdReason` varchar(1000) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `heldById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `heldAt` datetime(3) DEFAULT NULL,
  `holds` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`itemId`,`lotOrSerial`),
  KEY `lotOrSerial` (`lotOrSerial`),
  KEY `expiryDate` (`expiryDate`),
  KEY `heldAt` (`heldAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `lots` WRITE;
/*!40000 ALTER TABLE `lots` DISABLE KEYS */;
INSERT INTO `lots` VALUES ('01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT',NULL,'Inspection','01a2f3fb-5834-77bd-8bc3-2dac765528c8','2027-01-08 06:27:45.923','[{\"originId\":\"01a2f3fb-5864-7036-9023-02b6af65346d|A-LOT\",\"holdReason\":\"Inspection\",\"heldById\":\"01a2f3fb-5834-77bd-8bc3-2dac765528c8\",\"heldAt\":\"2027-01-08T06:27:45.923Z\"}]'),('01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT',NULL,NULL,NULL,NULL,NULL);
/*!40000 ALTER TABLE `lots` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunities`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunities` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `stage` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `amount` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `createdAt` (`createdAt`),
  KEY `status` (`status`,`createdAt`),
  KEY `ownerId` (`ownerId`,`status`,`createdAt`),
  KEY `customerId` (`customerId`),
  KEY `opportunities_search` (`createdAt`,`id`,`status`,`ownerId`,`name`,`stage`,`externalId`,`customerId`),
  CONSTRAINT `opportunities_ibfk_1` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `opportunities_ibfk_2` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`),
  CONSTRAINT `opportunities_chk_1` CHECK ((`amount` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunities` WRITE;
/*!40000 ALTER TABLE `opportunities` DISABLE KEYS */;
INSERT INTO `opportunities` VALUES ('01a2f3fb-5a39-76f4-815f-a191dd930f5a',1,'2027-01-08 06:27:45.849','2027-01-08 06:27:45.849','A deal','A-EXT','01a2f3fb-58ff-708c-881c-bb3d34ea7f38','01a2f3fb-593e-7572-ae25-e43f3b2d9624','Prospecting','open',862.4300,NULL);
/*!40000 ALTER TABLE `opportunities` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `opportunity_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `opportunity_lines` (
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `price` decimal(18,4) NOT NULL,
  PRIMARY KEY (`opportunityId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `opportunity_lines_ibfk_1` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`) ON DELETE CASCADE,
  CONSTRAINT `opportunity_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `opportunity_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `opportunity_lines_chk_2` CHECK ((`price` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `opportunity_lines` WRITE;
/*!40000 ALTER TABLE `opportunity_lines` DISABLE KEYS */;
INSERT INTO `opportunity_lines` VALUES ('01a2f3fb-5a39-76f4-815f-a191dd930f5a',0,'01a2f3fb-5864-7036-9023-02b6af65346d',1.0000,862.4300);
/*!40000 ALTER TABLE `opportunity_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyReceived` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `unitCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `purchase_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `purchase_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `purchase_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `purchase_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `purchase_order_lines_chk_2` CHECK ((`qtyReceived` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_order_lines` WRITE;
/*!40000 ALTER TABLE `purchase_order_lines` DISABLE KEYS */;
INSERT INTO `purchase_order_lines` VALUES ('01a2f3fb-595e-755d-b255-b26425800ea2',0,'01a2f3fb-595b-7463-8b5e-849842e57615','01a2f3fb-5864-7036-9023-02b6af65346d',10.0000,10.0000,NULL,731.1900),('01a2f3fb-5b37-7740-bb61-49eab0a51618',0,'01a2f3fb-5b35-72f8-9dbb-3f73572bd747','01a2f3fb-5b20-77e7-9fb0-446307f8ca32',5.0000,0.0000,NULL,0.0000),('01a2f3fb-5b59-701e-90dd-2df8da6f5109',0,'01a2f3fb-5b57-74c2-bce9-dd096aab21dc','01a2f3fb-5b48-7505-b705-543a25909fe2',5.0000,5.0000,NULL,0.0000),('01a2f3fb-5b74-76f2-80a9-6e46784392b6',0,'01a2f3fb-5b73-74d4-b338-769d317eccd1','01a2f3fb-5b67-724e-b876-e2e9f1a4c57c',1.0000,0.0000,NULL,0.0000),('01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5',0,'01a2f3fb-5b90-7280-b3a9-2ce16b1848a0','01a2f3fb-5b84-7420-9dc1-20561d2a7761',5.0000,1.0000,NULL,0.0000),('01a2f3fb-5bae-7264-b89f-7ac46108e33b',0,'01a2f3fb-5bab-73c5-89d9-a6b69822715b','01a2f3fb-5ba0-720e-a83d-3052b2a2650d',5.0000,1.0000,NULL,0.0000),('01a2f3fb-5bcf-7727-9988-a1d870f3e710',0,'01a2f3fb-5bcd-7631-b8c2-45ea46a287f5','01a2f3fb-5bbe-762c-a02e-cb38fd09239b',5.0000,0.0000,NULL,0.0000);
/*!40000 ALTER TABLE `purchase_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `purchase_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `purchase_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `supplierId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `purchase_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`supplierId`),
  KEY `supplierId` (`supplierId`),
  CONSTRAINT `purchase_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `purchase_orders_ibfk_2` FOREIGN KEY (`supplierId`) REFERENCES `suppliers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `purchase_orders` WRITE;
/*!40000 ALTER TABLE `purchase_orders` DISABLE KEYS */;
INSERT INTO `purchase_orders` VALUES ('01a2f3fb-595e-755d-b255-b26425800ea2',3,'2027-01-08 06:27:45.630','2027-01-08 06:27:45.676','A-PO','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-590e-7359-a9cd-faceae94c711','received',NULL),('01a2f3fb-5b37-7740-bb61-49eab0a51618',2,'2027-01-08 06:27:46.103','2027-01-08 06:27:46.112','PO-00001','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b29-7103-b50f-477d15606952','open',NULL),('01a2f3fb-5b59-701e-90dd-2df8da6f5109',3,'2027-01-08 06:27:46.137','2027-01-08 06:27:46.397','PO-00002','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b4f-767c-8980-317b1a1e93bb','received',NULL),('01a2f3fb-5b74-76f2-80a9-6e46784392b6',2,'2027-01-08 06:27:46.164','2027-01-08 06:27:46.172','PO-00003','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b6d-7547-b2cb-7ce1fec867d8','open',NULL),('01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5',3,'2027-01-08 06:27:46.194','2027-01-08 06:27:46.376','PO-00004','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5b8a-7370-9334-81ede733628e','partial',NULL),('01a2f3fb-5bae-7264-b89f-7ac46108e33b',3,'2027-01-08 06:27:46.222','2027-01-08 06:27:46.362','PO-00005','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5ba6-7733-a177-c81aacdbefb6','partial',NULL),('01a2f3fb-5bcf-7727-9988-a1d870f3e710',2,'2027-01-08 06:27:46.255','2027-01-08 06:27:46.262','PO-00006','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5bc6-70a2-9a9e-35042ea2955e','open',NULL);
/*!40000 ALTER TABLE `purchase_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_lines` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  PRIMARY KEY (`quoteId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `quote_lines_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE,
  CONSTRAINT `quote_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `quote_lines_chk_1` CHECK ((`qty` > 0)),
  CONSTRAINT `quote_lines_chk_2` CHECK ((`unitPrice` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_lines` WRITE;
/*!40000 ALTER TABLE `quote_lines` DISABLE KEYS */;
INSERT INTO `quote_lines` VALUES ('01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7',0,'01a2f3fb-5a47-7027-bf09-1cd69bd63c5f','01a2f3fb-5864-7036-9023-02b6af65346d',1.0000,862.4300);
/*!40000 ALTER TABLE `quote_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quote_revisions`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quote_revisions` (
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `revision` int NOT NULL,
  `content` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`quoteId`,`revision`),
  CONSTRAINT `quote_revisions_ibfk_1` FOREIGN KEY (`quoteId`) REFERENCES `quotes` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quote_revisions` WRITE;
/*!40000 ALTER TABLE `quote_revisions` DISABLE KEYS */;
INSERT INTO `quote_revisions` VALUES ('01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7',1,'{\"customerId\":\"01a2f3fb-58ff-708c-881c-bb3d34ea7f38\",\"customerName\":\"Confidential Ltd\",\"shipTo\":null,\"discountPct\":0,\"total\":862.43,\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"qty\":1,\"unitPrice\":862.43,\"id\":\"01a2f3fb-5a47-7027-bf09-1cd69bd63c5f\",\"sku\":\"PART\",\"itemName\":\"Part\",\"uom\":\"EA\"}]}','[]','Sam Okafor','2027-01-08 06:27:45.866');
/*!40000 ALTER TABLE `quote_revisions` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `quotes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `quotes` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `opportunityId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `salesOrderId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `revision` int NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `validUntil` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `total` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `salesOrderId` (`salesOrderId`),
  KEY `warehouseId` (`warehouseId`,`status`,`createdAt`),
  KEY `quotes_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`opportunityId`),
  KEY `customerId` (`customerId`),
  KEY `opportunityId` (`opportunityId`),
  KEY `quotes_pipeline` (`warehouseId`,`status`,`total`),
  CONSTRAINT `quotes_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `quotes_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`),
  CONSTRAINT `quotes_ibfk_3` FOREIGN KEY (`opportunityId`) REFERENCES `opportunities` (`id`),
  CONSTRAINT `quotes_ibfk_4` FOREIGN KEY (`salesOrderId`) REFERENCES `sales_orders` (`id`),
  CONSTRAINT `quotes_chk_1` CHECK ((`discountPct` between 0 and 100))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `quotes` WRITE;
/*!40000 ALTER TABLE `quotes` DISABLE KEYS */;
INSERT INTO `quotes` VALUES ('01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7',1,'2027-01-08 06:27:45.866','2027-01-08 06:27:45.866','Q-00001','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58ff-708c-881c-bb3d34ea7f38','01a2f3fb-5a39-76f4-815f-a191dd930f5a',NULL,1,'draft',NULL,NULL,NULL,0.0000,862.4300,NULL);
/*!40000 ALTER TABLE `quotes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rate_limits`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rate_limits` (
  `keyHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  `requestCount` int NOT NULL,
  PRIMARY KEY (`keyHash`,`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rate_limits` WRITE;
/*!40000 ALTER TABLE `rate_limits` DISABLE KEYS */;
/*!40000 ALTER TABLE `rate_limits` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `record_history`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `record_history` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `collection` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `action` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `changes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `userName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `recordId` (`recordId`)
) ENGINE=InnoDB AUTO_INCREMENT=77 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `record_history` WRITE;
/*!40000 ALTER TABLE `record_history` DISABLE KEYS */;
INSERT INTO `record_history` VALUES (1,'companies','01a2f3fb-581d-7692-8913-fc45e31a3fd5',1,'created','[]',NULL,'2027-01-08 06:27:45.309'),(2,'warehouses','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'created','[]',NULL,'2027-01-08 06:27:45.319'),(3,'bins','01a2f3fb-582d-712c-96f6-0df7b4b9e1d4',1,'created','[]',NULL,'2027-01-08 06:27:45.325'),(4,'bins','01a2f3fb-582d-712c-96f6-1357fd22952d',1,'created','[]',NULL,'2027-01-08 06:27:45.325'),(5,'bins','01a2f3fb-582d-712c-96f6-156e0b10935f',1,'created','[]',NULL,'2027-01-08 06:27:45.325'),(6,'bins','01a2f3fb-582d-712c-96f6-1b1218a22fb0',1,'created','[]',NULL,'2027-01-08 06:27:45.325'),(7,'users','01a2f3fb-5834-77bd-8bc3-2dac765528c8',1,'created','[]',NULL,'2027-01-08 06:27:45.332'),(8,'items','01a2f3fb-5864-7036-9023-02b6af65346d',1,'created','[]','Maren Holt','2027-01-08 06:27:45.380'),(9,'items','01a2f3fb-5864-7036-9023-02b6af65346d',2,'updated','[{\"field\":\"unitCost\",\"oldValue\":0,\"newValue\":731.19},{\"field\":\"unitPrice\",\"oldValue\":0,\"newValue\":862.43}]','Maren Holt','2027-01-08 06:27:45.410'),(10,'items','01a2f3fb-5891-72ec-93a8-9d3fe663cbd5',1,'created','[]','Maren Holt','2027-01-08 06:27:45.425'),(11,'webhooks','01a2f3fb-589f-719a-9b18-8b39cb5305b6',1,'created','[]','Maren Holt','2027-01-08 06:27:45.439'),(12,'items','01a2f3fb-58c9-73d7-aeff-ca730468704f',1,'created','[]','Maren Holt','2027-01-08 06:27:45.481'),(13,'bomRevisions','01a2f3fb-58dd-72fb-8d2e-fff3018186f2',1,'created','[]','Maren Holt','2027-01-08 06:27:45.501'),(14,'bomRevisions','01a2f3fb-58dd-72fb-8d2e-fff3018186f2',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"releasedAt\",\"oldValue\":null,\"newValue\":\"2027-01-08T06:27:45.523Z\"}]','Maren Holt','2027-01-08 06:27:45.523'),(15,'items','01a2f3fb-5891-72ec-93a8-9d3fe663cbd5',2,'updated','[{\"field\":\"currentRevision\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 06:27:45.525'),(16,'customers','01a2f3fb-58ff-708c-881c-bb3d34ea7f38',1,'created','[]','Maren Holt','2027-01-08 06:27:45.534'),(17,'customers','01a2f3fb-58ff-708c-881c-bb3d34ea7f38',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"buyer@customer.test\"}]','Maren Holt','2027-01-08 06:27:45.544'),(18,'suppliers','01a2f3fb-590e-7359-a9cd-faceae94c711',1,'created','[]','Maren Holt','2027-01-08 06:27:45.550'),(19,'suppliers','01a2f3fb-590e-7359-a9cd-faceae94c711',2,'updated','[{\"field\":\"email\",\"oldValue\":null,\"newValue\":\"seller@supplier.test\"}]','Maren Holt','2027-01-08 06:27:45.558'),(20,'users','01a2f3fb-5925-77c2-bd88-e1502aa4714a',1,'created','[]','Maren Holt','2027-01-08 06:27:45.573'),(21,'users','01a2f3fb-592e-7381-be56-51ada3e47a93',1,'created','[]','Maren Holt','2027-01-08 06:27:45.582'),(22,'webhooks','01a2f3fb-589f-719a-9b18-8b39cb5305b6',2,'updated','[{\"field\":\"active\",\"oldValue\":true,\"newValue\":false}]','Maren Holt','2027-01-08 06:27:45.590'),(23,'users','01a2f3fb-593e-7572-ae25-e43f3b2d9624',1,'created','[]','Maren Holt','2027-01-08 06:27:45.598'),(24,'bins','01a2f3fb-5949-74f7-bf40-348b6806e86c',1,'created','[]','Maren Holt','2027-01-08 06:27:45.609'),(25,'bins','01a2f3fb-5952-73e8-b190-cc4f3169e999',1,'created','[]','Maren Holt','2027-01-08 06:27:45.618'),(26,'purchaseOrders','01a2f3fb-595e-755d-b255-b26425800ea2',1,'created','[]','Maren Holt','2027-01-08 06:27:45.630'),(27,'purchaseOrders','01a2f3fb-595e-755d-b255-b26425800ea2',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:45.643'),(28,'purchaseOrders','01a2f3fb-595e-755d-b255-b26425800ea2',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"PART\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":10}]','Maren Holt','2027-01-08 06:27:45.676'),(29,'salesOrders','01a2f3fb-59b5-771d-83d0-e8b4fc0f3aef',1,'created','[]','Maren Holt','2027-01-08 06:27:45.717'),(30,'salesOrders','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',1,'created','[]','Maren Holt','2027-01-08 06:27:45.737'),(31,'salesOrders','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"PART\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 06:27:45.768'),(32,'salesOrders','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-08 06:27:45.787'),(33,'workOrders','01a2f3fb-5a06-74be-b177-faa97b787762',1,'created','[]','Maren Holt','2027-01-08 06:27:45.798'),(34,'workOrders','01a2f3fb-5a06-74be-b177-faa97b787762',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"released\"},{\"field\":\"revision\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyPer\",\"oldValue\":null,\"newValue\":1},{\"line\":\"PART\",\"field\":\"qtyRequired\",\"oldValue\":null,\"newValue\":10}]','Maren Holt','2027-01-08 06:27:45.818'),(35,'workOrders','01a2f3fb-5a06-74be-b177-faa97b787762',3,'updated','[{\"field\":\"status\",\"oldValue\":\"released\",\"newValue\":\"in_progress\"},{\"field\":\"issuedCost\",\"oldValue\":0,\"newValue\":731.19},{\"line\":\"PART\",\"field\":\"qtyIssued\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 06:27:45.836'),(36,'opportunities','01a2f3fb-5a39-76f4-815f-a191dd930f5a',1,'created','[]','Sam Okafor','2027-01-08 06:27:45.849'),(37,'quotes','01a2f3fb-5a4a-76fc-a8bf-6fc17932bad7',1,'created','[]','Sam Okafor','2027-01-08 06:27:45.866'),(38,'rentalUnits','01a2f3fb-5a65-73ea-8b8d-659435375655',1,'created','[]','Maren Holt','2027-01-08 06:27:45.893'),(39,'rentalCheckouts','01a2f3fb-5a6b-70d0-a104-a8bb9a23848f',1,'created','[]','Maren Holt','2027-01-08 06:27:45.911'),(40,'rentalUnits','01a2f3fb-5a65-73ea-8b8d-659435375655',2,'updated','[{\"field\":\"state\",\"oldValue\":\"available\",\"newValue\":\"rented\"},{\"field\":\"rentalType\",\"oldValue\":null,\"newValue\":\"rental\"},{\"field\":\"dueDate\",\"oldValue\":null,\"newValue\":\"2999-01-01\"},{\"field\":\"customerName\",\"oldValue\":null,\"newValue\":\"Confidential Ltd\"}]','Maren Holt','2027-01-08 06:27:45.914'),(41,'items','01a2f3fb-5a8c-748e-8200-0d81932664f1',1,'created','[]','Maren Holt','2027-01-08 06:27:45.932'),(42,'customers','01a2f3fb-5a9f-756d-9d38-aec0cc41b73e',1,'created','[]','Maren Holt','2027-01-08 06:27:45.950'),(43,'salesOrders','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',1,'created','[]','Maren Holt','2027-01-08 06:27:45.962'),(44,'salesOrders','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',2,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"packing\"},{\"field\":\"pickerName\",\"oldValue\":null,\"newValue\":\"Maren Holt\"},{\"line\":\"ITEM-003\",\"field\":\"qtyPicked\",\"oldValue\":0,\"newValue\":1},{\"line\":\"ITEM-003\",\"field\":\"shortReason\",\"oldValue\":null,\"newValue\":\"Not enough in stock\"}]','Maren Holt','2027-01-08 06:27:45.988'),(45,'salesOrders','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',3,'updated','[{\"field\":\"status\",\"oldValue\":\"packing\",\"newValue\":\"packed\"}]','Maren Holt','2027-01-08 06:27:46.004'),(46,'salesOrders','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',4,'updated','[{\"field\":\"status\",\"oldValue\":\"packed\",\"newValue\":\"shipped\"},{\"field\":\"carrier\",\"oldValue\":null,\"newValue\":\"UPS\"},{\"field\":\"trackingNo\",\"oldValue\":null,\"newValue\":\"1Z-005\"},{\"field\":\"shippedAt\",\"oldValue\":null,\"newValue\":\"2027-01-08T06:27:46.017Z\"}]','Maren Holt','2027-01-08 06:27:46.021'),(47,'salesOrders','e6c73435-cb4f-516e-8809-597e441a9b38',1,'created','[]','Maren Holt','2027-01-08 06:27:46.021'),(48,'salesOrders','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',5,'updated','[]','Maren Holt','2027-01-08 06:27:46.050'),(49,'items','01a2f3fb-5b20-77e7-9fb0-446307f8ca32',1,'created','[]','Maren Holt','2027-01-08 06:27:46.080'),(50,'suppliers','01a2f3fb-5b29-7103-b50f-477d15606952',1,'created','[]','Maren Holt','2027-01-08 06:27:46.089'),(51,'purchaseOrders','01a2f3fb-5b37-7740-bb61-49eab0a51618',1,'created','[]','Maren Holt','2027-01-08 06:27:46.103'),(52,'purchaseOrders','01a2f3fb-5b37-7740-bb61-49eab0a51618',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.112'),(53,'items','01a2f3fb-5b48-7505-b705-543a25909fe2',1,'created','[]','Maren Holt','2027-01-08 06:27:46.120'),(54,'suppliers','01a2f3fb-5b4f-767c-8980-317b1a1e93bb',1,'created','[]','Maren Holt','2027-01-08 06:27:46.127'),(55,'purchaseOrders','01a2f3fb-5b59-701e-90dd-2df8da6f5109',1,'created','[]','Maren Holt','2027-01-08 06:27:46.137'),(56,'purchaseOrders','01a2f3fb-5b59-701e-90dd-2df8da6f5109',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.144'),(57,'items','01a2f3fb-5b67-724e-b876-e2e9f1a4c57c',1,'created','[]','Maren Holt','2027-01-08 06:27:46.151'),(58,'suppliers','01a2f3fb-5b6d-7547-b2cb-7ce1fec867d8',1,'created','[]','Maren Holt','2027-01-08 06:27:46.157'),(59,'purchaseOrders','01a2f3fb-5b74-76f2-80a9-6e46784392b6',1,'created','[]','Maren Holt','2027-01-08 06:27:46.164'),(60,'purchaseOrders','01a2f3fb-5b74-76f2-80a9-6e46784392b6',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.172'),(61,'items','01a2f3fb-5b84-7420-9dc1-20561d2a7761',1,'created','[]','Maren Holt','2027-01-08 06:27:46.180'),(62,'suppliers','01a2f3fb-5b8a-7370-9334-81ede733628e',1,'created','[]','Maren Holt','2027-01-08 06:27:46.186'),(63,'purchaseOrders','01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5',1,'created','[]','Maren Holt','2027-01-08 06:27:46.194'),(64,'purchaseOrders','01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.201'),(65,'items','01a2f3fb-5ba0-720e-a83d-3052b2a2650d',1,'created','[]','Maren Holt','2027-01-08 06:27:46.208'),(66,'suppliers','01a2f3fb-5ba6-7733-a177-c81aacdbefb6',1,'created','[]','Maren Holt','2027-01-08 06:27:46.214'),(67,'purchaseOrders','01a2f3fb-5bae-7264-b89f-7ac46108e33b',1,'created','[]','Maren Holt','2027-01-08 06:27:46.222'),(68,'purchaseOrders','01a2f3fb-5bae-7264-b89f-7ac46108e33b',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.229'),(69,'items','01a2f3fb-5bbe-762c-a02e-cb38fd09239b',1,'created','[]','Maren Holt','2027-01-08 06:27:46.238'),(70,'suppliers','01a2f3fb-5bc6-70a2-9a9e-35042ea2955e',1,'created','[]','Maren Holt','2027-01-08 06:27:46.246'),(71,'purchaseOrders','01a2f3fb-5bcf-7727-9988-a1d870f3e710',1,'created','[]','Maren Holt','2027-01-08 06:27:46.255'),(72,'purchaseOrders','01a2f3fb-5bcf-7727-9988-a1d870f3e710',2,'updated','[{\"field\":\"status\",\"oldValue\":\"draft\",\"newValue\":\"open\"}]','Maren Holt','2027-01-08 06:27:46.262'),(73,'users','01a2f3fb-5bdf-73df-8f73-2633ec68f428',1,'created','[]','Maren Holt','2027-01-08 06:27:46.271'),(74,'purchaseOrders','01a2f3fb-5bae-7264-b89f-7ac46108e33b',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"discarded\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 06:27:46.362'),(75,'purchaseOrders','01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"partial\"},{\"line\":\"rejected\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":1}]','Maren Holt','2027-01-08 06:27:46.376'),(76,'purchaseOrders','01a2f3fb-5b59-701e-90dd-2df8da6f5109',3,'updated','[{\"field\":\"status\",\"oldValue\":\"open\",\"newValue\":\"received\"},{\"line\":\"synced\",\"field\":\"qtyReceived\",\"oldValue\":0,\"newValue\":5}]','Oscar Reyes','2027-01-08 06:27:46.397');
/*!40000 ALTER TABLE `record_history` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_checkouts`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_checkouts` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `dueDate` date NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `units` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_checkouts_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_checkouts_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_checkouts` WRITE;
/*!40000 ALTER TABLE `rental_checkouts` DISABLE KEYS */;
INSERT INTO `rental_checkouts` VALUES ('01a2f3fb-5a6b-70d0-a104-a8bb9a23848f',1,'2027-01-08 06:27:45.911','2027-01-08 06:27:45.911','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58ff-708c-881c-bb3d34ea7f38','rental','2999-01-01',NULL,'[{\"itemId\":\"01a2f3fb-58c9-73d7-aeff-ca730468704f\",\"serial\":\"A-UNIT\",\"conditionNote\":null,\"warrantyEnd\":null,\"subscriptionEnd\":null}]');
/*!40000 ALTER TABLE `rental_checkouts` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `rental_units`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rental_units` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `serial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `state` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `checkoutId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `rentalType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `returnBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `conditionNote` text COLLATE utf8mb4_unicode_ci,
  `warrantyEnd` date DEFAULT NULL,
  `subscriptionEnd` date DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `serial` (`serial`),
  KEY `itemId` (`itemId`,`serial`),
  KEY `warehouseId` (`warehouseId`,`dueDate`),
  KEY `customerId` (`customerId`),
  CONSTRAINT `rental_units_ibfk_1` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `rental_units_ibfk_2` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `rental_units_ibfk_3` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `rental_units` WRITE;
/*!40000 ALTER TABLE `rental_units` DISABLE KEYS */;
INSERT INTO `rental_units` VALUES ('01a2f3fb-5a65-73ea-8b8d-659435375655',2,'2027-01-08 06:27:45.893','2027-01-08 06:27:45.914','01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','rented','01a2f3fb-5a6b-70d0-a104-a8bb9a23848f','01a2f3fb-58ff-708c-881c-bb3d34ea7f38','rental','2999-01-01','01a2f3fb-5949-74f7-bf40-348b6806e86c',NULL,NULL,NULL);
/*!40000 ALTER TABLE `rental_units` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `replica_pins`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `replica_pins` (
  `recordId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `pinnedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`recordId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `replica_pins` WRITE;
/*!40000 ALTER TABLE `replica_pins` DISABLE KEYS */;
/*!40000 ALTER TABLE `replica_pins` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_allocations`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_allocations` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_allocations_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_allocations_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_allocations` WRITE;
/*!40000 ALTER TABLE `sales_order_allocations` DISABLE KEYS */;
INSERT INTO `sales_order_allocations` VALUES ('01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',0,'01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-5949-74f7-bf40-348b6806e86c',1.0000),('01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',0,'01a2f3fb-5a8c-748e-8200-0d81932664f1','','01a2f3fb-5949-74f7-bf40-348b6806e86c',1.0000);
/*!40000 ALTER TABLE `sales_order_allocations` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_lines`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_lines` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyOrdered` decimal(18,4) NOT NULL,
  `qtyPicked` decimal(18,4) NOT NULL,
  `unitPrice` decimal(18,4) NOT NULL,
  `shortReason` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  PRIMARY KEY (`orderId`,`position`),
  UNIQUE KEY `id` (`id`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `sales_order_lines_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_lines_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `sales_order_lines_chk_1` CHECK ((`qtyOrdered` > 0)),
  CONSTRAINT `sales_order_lines_chk_2` CHECK ((`qtyPicked` between 0 and `qtyOrdered`))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_lines` WRITE;
/*!40000 ALTER TABLE `sales_order_lines` DISABLE KEYS */;
INSERT INTO `sales_order_lines` VALUES ('01a2f3fb-59b5-771d-83d0-e8b4fc0f3aef',0,'01a2f3fb-59b3-75cd-97a7-7761a9bf2573','01a2f3fb-5864-7036-9023-02b6af65346d',10.0000,0.0000,862.4300,NULL),('01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',0,'01a2f3fb-59c8-7591-a240-932f9b7fcea5','01a2f3fb-5864-7036-9023-02b6af65346d',1.0000,1.0000,862.4300,NULL),('01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',0,'01a2f3fb-5aa8-77e4-adc6-66fccc35093a','01a2f3fb-5a8c-748e-8200-0d81932664f1',2.0000,1.0000,0.0000,'Not enough in stock'),('e6c73435-cb4f-516e-8809-597e441a9b38',0,'1520e9fc-e3f6-5e97-9f29-bec68c72ff99','01a2f3fb-5a8c-748e-8200-0d81932664f1',1.0000,0.0000,0.0000,NULL);
/*!40000 ALTER TABLE `sales_order_lines` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_order_returns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_order_returns` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `sales_order_returns_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `sales_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `sales_order_returns_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_order_returns` WRITE;
/*!40000 ALTER TABLE `sales_order_returns` DISABLE KEYS */;
INSERT INTO `sales_order_returns` VALUES ('01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',0,'01a2f3fb-5a8c-748e-8200-0d81932664f1','',1.0000);
/*!40000 ALTER TABLE `sales_order_returns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sales_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sales_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `quoteId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `backorderOfId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `customerReference` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `dueDate` date DEFAULT NULL,
  `shipTo` mediumtext COLLATE utf8mb4_unicode_ci,
  `discountPct` decimal(18,4) NOT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `pickerName` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `carrier` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `trackingNo` varchar(128) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `shippedAt` datetime(3) DEFAULT NULL,
  `searchKey` varbinary(1650) NOT NULL DEFAULT '',
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  UNIQUE KEY `quoteId` (`quoteId`),
  UNIQUE KEY `backorderOfId` (`backorderOfId`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `warehouseId` (`warehouseId`,`status`,`dueDate`),
  KEY `shippedAt` (`shippedAt`),
  KEY `customerId` (`customerId`),
  KEY `sales_orders_invoices` (`warehouseId`,`status`,`shippedAt`,`id`,`number`,`customerId`,`customerReference`,`discountPct`),
  KEY `sales_orders_search_key` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`customerId`,`customerReference`,`trackingNo`,`searchKey`),
  CONSTRAINT `sales_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `sales_orders_ibfk_2` FOREIGN KEY (`customerId`) REFERENCES `customers` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sales_orders` WRITE;
/*!40000 ALTER TABLE `sales_orders` DISABLE KEYS */;
INSERT INTO `sales_orders` VALUES ('01a2f3fb-59b5-771d-83d0-e8b4fc0f3aef',1,'2027-01-08 06:27:45.717','2027-01-08 06:27:45.717','A-SO','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58ff-708c-881c-bb3d34ea7f38',NULL,NULL,'A-EXT','open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,_binary 'A-SO  '),('01a2f3fb-59c9-7274-bbf3-be8bfcbf998c',3,'2027-01-08 06:27:45.737','2027-01-08 06:27:45.787','A-PACKED','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-58ff-708c-881c-bb3d34ea7f38',NULL,NULL,NULL,'packed',NULL,NULL,NULL,0.0000,NULL,'Maren Holt',NULL,NULL,NULL,_binary 'A-PACKED  '),('01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',5,'2027-01-08 06:27:45.962','2027-01-08 06:27:46.050','SO-00001','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a9f-756d-9d38-aec0cc41b73e',NULL,NULL,NULL,'shipped',NULL,NULL,NULL,0.0000,NULL,'Maren Holt','UPS','1Z-005','2027-01-08 06:27:46.017',_binary 'SO-00001  1Z-005'),('e6c73435-cb4f-516e-8809-597e441a9b38',1,'2027-01-08 06:27:46.021','2027-01-08 06:27:46.021','SO-00001-B1','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5a9f-756d-9d38-aec0cc41b73e',NULL,'01a2f3fb-5aaa-749e-9bcd-cb9c23250b50',NULL,'open',NULL,NULL,NULL,0.0000,NULL,NULL,NULL,NULL,NULL,_binary 'SO-00001-B1  ');
/*!40000 ALTER TABLE `sales_orders` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_item_cursors`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_item_cursors` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sequenceNumber` bigint DEFAULT NULL,
  `today` date DEFAULT NULL,
  PRIMARY KEY (`warehouseId`),
  CONSTRAINT `short_item_cursors_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_item_cursors` WRITE;
/*!40000 ALTER TABLE `short_item_cursors` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_item_cursors` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `short_items`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `short_items` (
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sortKey` varchar(384) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `sku` varchar(128) COLLATE utf8mb4_unicode_ci NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `barcode` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `supplyType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `isDraftable` tinyint(1) NOT NULL,
  PRIMARY KEY (`warehouseId`,`itemId`),
  KEY `warehouseId` (`warehouseId`,`sortKey`),
  CONSTRAINT `short_items_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `short_item_cursors` (`warehouseId`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `short_items` WRITE;
/*!40000 ALTER TABLE `short_items` DISABLE KEYS */;
/*!40000 ALTER TABLE `short_items` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `sign_in_codes`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sign_in_codes` (
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `salt` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  PRIMARY KEY (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `sign_in_codes` WRITE;
/*!40000 ALTER TABLE `sign_in_codes` DISABLE KEYS */;
/*!40000 ALTER TABLE `sign_in_codes` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_balances`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_balances` (
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `binId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  PRIMARY KEY (`itemId`,`lotOrSerial`,`binId`),
  KEY `binId` (`binId`),
  CONSTRAINT `stock_balances_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_balances` WRITE;
/*!40000 ALTER TABLE `stock_balances` DISABLE KEYS */;
INSERT INTO `stock_balances` VALUES ('01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-582d-712c-96f6-1357fd22952d','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1.0000),('01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-5949-74f7-bf40-348b6806e86c','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',8.0000),('01a2f3fb-58c9-73d7-aeff-ca730468704f','A-UNIT','01a2f3fb-582d-712c-96f6-1b1218a22fb0','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1.0000),('01a2f3fb-5a8c-748e-8200-0d81932664f1','','01a2f3fb-582d-712c-96f6-156e0b10935f','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1.0000),('01a2f3fb-5b48-7505-b705-543a25909fe2','','01a2f3fb-582d-712c-96f6-0df7b4b9e1d4','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',5.0000),('01a2f3fb-5b84-7420-9dc1-20561d2a7761','','01a2f3fb-582d-712c-96f6-0df7b4b9e1d4','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1.0000),('01a2f3fb-5ba0-720e-a83d-3052b2a2650d','','01a2f3fb-582d-712c-96f6-0df7b4b9e1d4','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1.0000);
/*!40000 ALTER TABLE `stock_balances` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `stock_txns`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `stock_txns` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `refType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `refId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `payload` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `postedAt` datetime(3) NOT NULL,
  `decidedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `declineReason` text COLLATE utf8mb4_unicode_ci,
  `reversedById` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `warehouseId` (`warehouseId`,`status`,`postedAt`),
  KEY `warehouseId_2` (`warehouseId`,`type`,`status`,`postedAt`),
  KEY `refId` (`refId`),
  KEY `userId` (`userId`),
  KEY `decidedById` (`decidedById`),
  CONSTRAINT `stock_txns_ibfk_1` FOREIGN KEY (`userId`) REFERENCES `users` (`id`),
  CONSTRAINT `stock_txns_ibfk_2` FOREIGN KEY (`decidedById`) REFERENCES `users` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `stock_txns` WRITE;
/*!40000 ALTER TABLE `stock_txns` DISABLE KEYS */;
INSERT INTO `stock_txns` VALUES ('01a2f3fb-5971-7348-aa55-1b9cc6323323','receipt','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','purchaseOrder','01a2f3fb-595e-755d-b255-b26425800ea2','{\"id\":\"01a2f3fb-5971-7348-aa55-1b9cc6323323\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.667','2027-01-08 06:27:45.667',NULL,NULL,NULL),('01a2f3fb-5993-73b1-ba7e-e3d3a2f698cc','receipt','held','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','purchaseOrder','01a2f3fb-595e-755d-b255-b26425800ea2','{\"id\":\"01a2f3fb-5993-73b1-ba7e-e3d3a2f698cc\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-595e-755d-b255-b26425800ea2\",\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":10,\"toBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"requestApproval\":true,\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.691','2027-01-08 06:27:45.691',NULL,NULL,NULL),('01a2f3fb-59d3-7728-82cc-de1b1914a0af','pick','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c','{\"id\":\"01a2f3fb-59d3-7728-82cc-de1b1914a0af\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\",\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.757','2027-01-08 06:27:45.757',NULL,NULL,NULL),('01a2f3fb-59ef-7201-94c9-50695424b241','pack','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-59c9-7274-bbf3-be8bfcbf998c','{\"id\":\"01a2f3fb-59ef-7201-94c9-50695424b241\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-59c9-7274-bbf3-be8bfcbf998c\",\"carton\":{\"id\":\"1f4616fe-dbd1-430c-bfc5-792988d71f93\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.784','2027-01-08 06:27:45.784',NULL,NULL,NULL),('01a2f3fb-5a21-7666-8bbb-e3e8f1b040e0','issue','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','workOrder','01a2f3fb-5a06-74be-b177-faa97b787762','{\"id\":\"01a2f3fb-5a21-7666-8bbb-e3e8f1b040e0\",\"type\":\"issue\",\"refType\":\"workOrder\",\"refId\":\"01a2f3fb-5a06-74be-b177-faa97b787762\",\"lines\":[{\"itemId\":\"01a2f3fb-5864-7036-9023-02b6af65346d\",\"lotOrSerial\":\"A-LOT\",\"qty\":1,\"fromBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.833','2027-01-08 06:27:45.833',NULL,NULL,NULL),('01a2f3fb-5a53-71e1-b2c4-470fb33919f3','adjust','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8',NULL,NULL,'{\"id\":\"01a2f3fb-5a53-71e1-b2c4-470fb33919f3\",\"type\":\"adjust\",\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f3fb-58c9-73d7-aeff-ca730468704f\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1,\"toBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}]}','2027-01-08 06:27:45.882','2027-01-08 06:27:45.882',NULL,NULL,NULL),('01a2f3fb-5a6b-70d0-a104-a8bb9a23848f','rentalOut','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8',NULL,NULL,'{\"id\":\"01a2f3fb-5a6b-70d0-a104-a8bb9a23848f\",\"type\":\"rentalOut\",\"customerId\":\"01a2f3fb-58ff-708c-881c-bb3d34ea7f38\",\"rentalType\":\"rental\",\"dueDate\":\"2999-01-01\",\"lines\":[{\"itemId\":\"01a2f3fb-58c9-73d7-aeff-ca730468704f\",\"lotOrSerial\":\"A-UNIT\",\"qty\":1}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.908','2027-01-08 06:27:45.908',NULL,NULL,NULL),('01a2f3fb-5a93-7644-a8c0-fec0af3d84dc','adjust','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8',NULL,NULL,'{\"id\":\"01a2f3fb-5a93-7644-a8c0-fec0af3d84dc\",\"type\":\"adjust\",\"reason\":\"Opening stock\",\"lines\":[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"qty\":1,\"toBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.944','2027-01-08 06:27:45.944',NULL,NULL,NULL),('01a2f3fb-5ab7-76fa-b669-70710c65476c','pick','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','{\"id\":\"01a2f3fb-5ab7-76fa-b669-70710c65476c\",\"type\":\"pick\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"lines\":[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"qty\":1,\"fromBinId\":\"01a2f3fb-5949-74f7-bf40-348b6806e86c\"}],\"completesStage\":true,\"shortReasons\":[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"reason\":\"Not enough in stock\"}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:45.985','2027-01-08 06:27:45.985',NULL,NULL,NULL),('01a2f3fb-5aca-774a-89fb-6be720add624','pack','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','{\"id\":\"01a2f3fb-5aca-774a-89fb-6be720add624\",\"type\":\"pack\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"carton\":{\"id\":\"6f8e380a-02eb-4052-b19b-4f46a99c703f\",\"weightKg\":2.5},\"lines\":[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"qty\":1}],\"completesStage\":true,\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:46.003','2027-01-08 06:27:46.003',NULL,NULL,NULL),('01a2f3fb-5ad9-75ba-8f7c-e8ebfb7d7103','shipment','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','{\"id\":\"01a2f3fb-5ad9-75ba-8f7c-e8ebfb7d7103\",\"type\":\"shipment\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"carrier\":\"UPS\",\"trackingNo\":\"1Z-005\",\"createBackorder\":true,\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:46.017','2027-01-08 06:27:46.017',NULL,NULL,NULL),('01a2f3fb-5af2-74d7-b9d0-1479900305a5','return','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','salesOrder','01a2f3fb-5aaa-749e-9bcd-cb9c23250b50','{\"id\":\"01a2f3fb-5af2-74d7-b9d0-1479900305a5\",\"type\":\"return\",\"refType\":\"salesOrder\",\"refId\":\"01a2f3fb-5aaa-749e-9bcd-cb9c23250b50\",\"lines\":[{\"itemId\":\"01a2f3fb-5a8c-748e-8200-0d81932664f1\",\"qty\":1}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:46.047','2027-01-08 06:27:46.047',NULL,NULL,NULL),('01a2f3fb-5c32-76da-8760-45d35431e663','receipt','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','purchaseOrder','01a2f3fb-5bae-7264-b89f-7ac46108e33b','{\"id\":\"01a2f3fb-5c32-76da-8760-45d35431e663\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5bae-7264-b89f-7ac46108e33b\",\"lines\":[{\"itemId\":\"01a2f3fb-5ba0-720e-a83d-3052b2a2650d\",\"qty\":1}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:46.360','2027-01-08 06:27:46.360',NULL,NULL,NULL),('01a2f3fb-5c41-7438-b723-a72d4fa67e3e','receipt','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8','purchaseOrder','01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5','{\"id\":\"01a2f3fb-5c41-7438-b723-a72d4fa67e3e\",\"type\":\"receipt\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5b92-74d9-9f95-63d5cd5f78a5\",\"lines\":[{\"itemId\":\"01a2f3fb-5b84-7420-9dc1-20561d2a7761\",\"qty\":1}],\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\"}','2027-01-08 06:27:46.374','2027-01-08 06:27:46.374',NULL,NULL,NULL),('01a2f3fb-5c4d-7587-a380-a5bb742932b7','receipt','held','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5bdf-73df-8f73-2633ec68f428','purchaseOrder','01a2f3fb-5b74-76f2-80a9-6e46784392b6','{\"id\":\"01a2f3fb-5c4d-7587-a380-a5bb742932b7\",\"type\":\"receipt\",\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\",\"createdAt\":\"2027-01-08T06:27:46.381Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5b74-76f2-80a9-6e46784392b6\",\"lines\":[{\"itemId\":\"01a2f3fb-5b67-724e-b876-e2e9f1a4c57c\",\"qty\":5}],\"requestApproval\":true}','2027-01-08 06:27:46.381','2027-01-08 06:27:46.393',NULL,NULL,NULL),('01a2f3fb-5c4f-70e1-aea9-3ee3f36a33e6','receipt','posted','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5bdf-73df-8f73-2633ec68f428','purchaseOrder','01a2f3fb-5b59-701e-90dd-2df8da6f5109','{\"id\":\"01a2f3fb-5c4f-70e1-aea9-3ee3f36a33e6\",\"type\":\"receipt\",\"warehouseId\":\"01a2f3fb-5827-73af-a8a0-41e4f2e021bd\",\"createdAt\":\"2027-01-08T06:27:46.383Z\",\"refType\":\"purchaseOrder\",\"refId\":\"01a2f3fb-5b59-701e-90dd-2df8da6f5109\",\"lines\":[{\"itemId\":\"01a2f3fb-5b48-7505-b705-543a25909fe2\",\"qty\":5}]}','2027-01-08 06:27:46.383','2027-01-08 06:27:46.393',NULL,NULL,NULL),('e4725c54-6e7f-4036-b138-8ef3a6062464','receipt','discarded','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5834-77bd-8bc3-2dac765528c8',NULL,NULL,'{}','2027-01-08 06:27:45.706','2027-01-08 06:27:45.706',NULL,NULL,NULL);
/*!40000 ALTER TABLE `stock_txns` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `suppliers`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `suppliers` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `externalId` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `email` varchar(254) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `phone` varchar(40) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  `deleted` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `externalId` (`externalId`),
  KEY `name` (`name`),
  KEY `suppliers_search` (`deleted`,`name`,`id`,`externalId`,`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `suppliers` WRITE;
/*!40000 ALTER TABLE `suppliers` DISABLE KEYS */;
INSERT INTO `suppliers` VALUES ('01a2f3fb-590e-7359-a9cd-faceae94c711',2,'2027-01-08 06:27:45.550','2027-01-08 06:27:45.558','Supplier',NULL,'seller@supplier.test',NULL,NULL,0),('01a2f3fb-5b29-7103-b50f-477d15606952',1,'2027-01-08 06:27:46.089','2027-01-08 06:27:46.089','Supplier-006',NULL,NULL,NULL,NULL,0),('01a2f3fb-5b4f-767c-8980-317b1a1e93bb',1,'2027-01-08 06:27:46.127','2027-01-08 06:27:46.127','Supplier-007',NULL,NULL,NULL,NULL,0),('01a2f3fb-5b6d-7547-b2cb-7ce1fec867d8',1,'2027-01-08 06:27:46.157','2027-01-08 06:27:46.157','Supplier-008',NULL,NULL,NULL,NULL,0),('01a2f3fb-5b8a-7370-9334-81ede733628e',1,'2027-01-08 06:27:46.186','2027-01-08 06:27:46.186','Supplier-009',NULL,NULL,NULL,NULL,0),('01a2f3fb-5ba6-7733-a177-c81aacdbefb6',1,'2027-01-08 06:27:46.214','2027-01-08 06:27:46.214','Supplier-010',NULL,NULL,NULL,NULL,0),('01a2f3fb-5bc6-70a2-9a9e-35042ea2955e',1,'2027-01-08 06:27:46.246','2027-01-08 06:27:46.246','Supplier-011',NULL,NULL,NULL,NULL,0);
/*!40000 ALTER TABLE `suppliers` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `users`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `users` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `kind` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin DEFAULT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci DEFAULT NULL,
  `role` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `active` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `email` (`email`),
  KEY `warehouseId` (`warehouseId`),
  CONSTRAINT `users_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `users` WRITE;
/*!40000 ALTER TABLE `users` DISABLE KEYS */;
INSERT INTO `users` VALUES ('01a2f3fb-5834-77bd-8bc3-2dac765528c8',1,'2027-01-08 06:27:45.332','2027-01-08 06:27:45.332','person','manager@aisleworks.test','Maren Holt','manager','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1),('01a2f3fb-5925-77c2-bd88-e1502aa4714a',1,'2027-01-08 06:27:45.573','2027-01-08 06:27:45.573','apiKey',NULL,'Shop','sales','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1),('01a2f3fb-592e-7381-be56-51ada3e47a93',1,'2027-01-08 06:27:45.582','2027-01-08 06:27:45.582','person','other@aisleworks.test',NULL,'sales','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1),('01a2f3fb-593e-7572-ae25-e43f3b2d9624',1,'2027-01-08 06:27:45.598','2027-01-08 06:27:45.598','person','sales@aisleworks.test','Sam Okafor','sales','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1),('01a2f3fb-5bdf-73df-8f73-2633ec68f428',1,'2027-01-08 06:27:46.271','2027-01-08 06:27:46.271','person','operator@aisleworks.test','Oscar Reyes','operator','01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1);
/*!40000 ALTER TABLE `users` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `warehouses`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `warehouses` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `timeZone` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  `address` mediumtext COLLATE utf8mb4_unicode_ci,
  PRIMARY KEY (`id`),
  UNIQUE KEY `name` (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `warehouses` WRITE;
/*!40000 ALTER TABLE `warehouses` DISABLE KEYS */;
INSERT INTO `warehouses` VALUES ('01a2f3fb-5827-73af-a8a0-41e4f2e021bd',1,'2027-01-08 06:27:45.319','2027-01-08 06:27:45.319','North warehouse','America/Chicago',NULL);
/*!40000 ALTER TABLE `warehouses` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_deliveries`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_deliveries` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `eventType` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `body` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `attemptCount` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `nextAttemptAt` datetime(3) DEFAULT NULL,
  `lastAttemptAt` datetime(3) DEFAULT NULL,
  `responseStatus` int DEFAULT NULL,
  `failureReason` varchar(32) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `webhookId` (`webhookId`,`id`),
  KEY `webhookId_2` (`webhookId`,`status`),
  KEY `webhookId_3` (`webhookId`,`nextAttemptAt`),
  KEY `createdAt` (`createdAt`),
  CONSTRAINT `webhook_deliveries_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_deliveries` WRITE;
/*!40000 ALTER TABLE `webhook_deliveries` DISABLE KEYS */;
INSERT INTO `webhook_deliveries` VALUES ('01a2f3fb-58ad-76fa-bb0b-ae489f7c73a8','01a2f3fb-589f-719a-9b18-8b39cb5305b6','webhook.test','{\"type\":\"webhook.test\",\"timestamp\":\"2027-01-08T06:27:45.453Z\",\"data\":{\"webhookId\":\"01a2f3fb-589f-719a-9b18-8b39cb5305b6\"}}','delivered',1,'2027-01-08 06:27:45.453',NULL,'2027-01-08 06:27:45.470',200,NULL);
/*!40000 ALTER TABLE `webhook_deliveries` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhook_secrets`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhook_secrets` (
  `webhookId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `secret` varchar(64) COLLATE utf8mb4_unicode_ci NOT NULL,
  PRIMARY KEY (`webhookId`),
  CONSTRAINT `webhook_secrets_ibfk_1` FOREIGN KEY (`webhookId`) REFERENCES `webhooks` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhook_secrets` WRITE;
/*!40000 ALTER TABLE `webhook_secrets` DISABLE KEYS */;
INSERT INTO `webhook_secrets` VALUES ('01a2f3fb-589f-719a-9b18-8b39cb5305b6','whsec_AC/2RVIHXv83efGp+9BWvO0BdsvVcgGCTGepDKnmUfw=');
/*!40000 ALTER TABLE `webhook_secrets` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `webhooks`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `webhooks` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `name` varchar(255) COLLATE utf8mb4_unicode_ci NOT NULL,
  `url` varchar(2000) COLLATE utf8mb4_unicode_ci NOT NULL,
  `eventTypes` mediumtext COLLATE utf8mb4_unicode_ci NOT NULL,
  `active` tinyint(1) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `webhooks` WRITE;
/*!40000 ALTER TABLE `webhooks` DISABLE KEYS */;
INSERT INTO `webhooks` VALUES ('01a2f3fb-589f-719a-9b18-8b39cb5305b6',2,'2027-01-08 06:27:45.439','2027-01-08 06:27:45.590','Receiver','http://127.0.0.1:38405/events','[\"salesOrder.statusChanged\"]',0);
/*!40000 ALTER TABLE `webhooks` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_components`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_components` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPer` decimal(18,4) NOT NULL,
  `qtyRequired` decimal(18,4) NOT NULL,
  `qtyIssued` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  KEY `itemId` (`itemId`),
  CONSTRAINT `work_order_components_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_components_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_order_components_chk_1` CHECK ((`qtyPer` > 0)),
  CONSTRAINT `work_order_components_chk_2` CHECK ((`qtyIssued` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_components` WRITE;
/*!40000 ALTER TABLE `work_order_components` DISABLE KEYS */;
INSERT INTO `work_order_components` VALUES ('01a2f3fb-5a06-74be-b177-faa97b787762',0,'01a2f3fb-5864-7036-9023-02b6af65346d',1.0000,10.0000,1.0000);
/*!40000 ALTER TABLE `work_order_components` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_order_issues`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_order_issues` (
  `orderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `position` int NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `lotOrSerial` varchar(128) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
  `fromBinId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qty` decimal(18,4) NOT NULL,
  `issuedCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`orderId`,`position`),
  CONSTRAINT `work_order_issues_ibfk_1` FOREIGN KEY (`orderId`) REFERENCES `work_orders` (`id`) ON DELETE CASCADE,
  CONSTRAINT `work_order_issues_chk_1` CHECK ((`qty` > 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_order_issues` WRITE;
/*!40000 ALTER TABLE `work_order_issues` DISABLE KEYS */;
INSERT INTO `work_order_issues` VALUES ('01a2f3fb-5a06-74be-b177-faa97b787762',0,'01a2f3fb-5864-7036-9023-02b6af65346d','A-LOT','01a2f3fb-5949-74f7-bf40-348b6806e86c',1.0000,731.1900);
/*!40000 ALTER TABLE `work_order_issues` ENABLE KEYS */;
UNLOCK TABLES;
DROP TABLE IF EXISTS `work_orders`;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `work_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `version` int NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `updatedAt` datetime(3) NOT NULL,
  `number` varchar(48) COLLATE utf8mb4_unicode_ci NOT NULL,
  `warehouseId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `itemId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `bomRevisionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `status` varchar(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `qtyPlanned` decimal(18,4) NOT NULL,
  `qtyCompleted` decimal(18,4) NOT NULL,
  `dueDate` date DEFAULT NULL,
  `note` text COLLATE utf8mb4_unicode_ci,
  `issuedCost` decimal(18,4) NOT NULL,
  `outputCost` decimal(18,4) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `number` (`number`),
  KEY `warehouseId` (`warehouseId`,`status`),
  KEY `work_orders_search` (`warehouseId`,`createdAt`,`id`,`status`,`number`,`itemId`),
  KEY `itemId` (`itemId`),
  KEY `bomRevisionId` (`bomRevisionId`),
  CONSTRAINT `work_orders_ibfk_1` FOREIGN KEY (`warehouseId`) REFERENCES `warehouses` (`id`),
  CONSTRAINT `work_orders_ibfk_2` FOREIGN KEY (`itemId`) REFERENCES `items` (`id`),
  CONSTRAINT `work_orders_ibfk_3` FOREIGN KEY (`bomRevisionId`) REFERENCES `bom_revisions` (`id`),
  CONSTRAINT `work_orders_chk_1` CHECK ((`qtyPlanned` > 0)),
  CONSTRAINT `work_orders_chk_2` CHECK ((`qtyCompleted` >= 0))
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
/*!40101 SET character_set_client = @saved_cs_client */;

LOCK TABLES `work_orders` WRITE;
/*!40000 ALTER TABLE `work_orders` DISABLE KEYS */;
INSERT INTO `work_orders` VALUES ('01a2f3fb-5a06-74be-b177-faa97b787762',3,'2027-01-08 06:27:45.798','2027-01-08 06:27:45.836','A-WO','01a2f3fb-5827-73af-a8a0-41e4f2e021bd','01a2f3fb-5891-72ec-93a8-9d3fe663cbd5','01a2f3fb-58dd-72fb-8d2e-fff3018186f2','in_progress',10.0000,0.0000,NULL,NULL,731.1900,0.0000);
/*!40000 ALTER TABLE `work_orders` ENABLE KEYS */;
UNLOCK TABLES;
/*!40103 SET TIME_ZONE=@OLD_TIME_ZONE */;

/*!40101 SET SQL_MODE=@OLD_SQL_MODE */;
/*!40014 SET FOREIGN_KEY_CHECKS=@OLD_FOREIGN_KEY_CHECKS */;
/*!40014 SET UNIQUE_CHECKS=@OLD_UNIQUE_CHECKS */;
/*!40101 SET CHARACTER_SET_CLIENT=@OLD_CHARACTER_SET_CLIENT */;
/*!40101 SET CHARACTER_SET_RESULTS=@OLD_CHARACTER_SET_RESULTS */;
/*!40101 SET COLLATION_CONNECTION=@OLD_COLLATION_CONNECTION */;
/*!40111 SET SQL_NOTES=@OLD_SQL_NOTES */;

